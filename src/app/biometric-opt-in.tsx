export { BiometricOptInScreen as default } from '@/features/auth/biometric-opt-in-screen';

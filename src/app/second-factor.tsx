export { SecondFactorScreen as default } from '@/features/auth/second-factor-screen';

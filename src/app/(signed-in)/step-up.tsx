export { StepUpScreen as default } from '@/features/auth/step-up-screen';

export { DepositsScreen as default } from '@/features/deposits/deposits-screen';

export { SignInReturn as default } from '@/components/account/sign-in-return';

export { SignInScreen as default } from '@/components/SignInScreen';

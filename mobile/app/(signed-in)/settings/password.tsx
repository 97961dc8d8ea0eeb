export { PasswordScreen as default } from '@/components/PasswordScreen';

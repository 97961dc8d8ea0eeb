export { AccountScreen as default } from '@/components/AccountScreen';

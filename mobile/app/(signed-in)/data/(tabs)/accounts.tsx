export { AccountsScreen as default } from '@/components/AccountsScreen';

export { AccountFormScreen as default } from '@/components/AccountFormScreen';

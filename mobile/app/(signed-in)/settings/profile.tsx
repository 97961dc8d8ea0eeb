export { ProfileScreen as default } from '@/components/ProfileScreen';

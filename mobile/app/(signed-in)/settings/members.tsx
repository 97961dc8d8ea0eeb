export { MembersScreen as default } from '@/components/MembersScreen';

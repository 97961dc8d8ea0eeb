export { GroupingsScreen as default } from '@/components/GroupingsScreen';

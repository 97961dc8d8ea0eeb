export { GroupingScreen as default } from '@/components/GroupingScreen';

export { ViewsScreen as default } from '@/components/ViewsScreen';

export { DataTabs as default } from '@/navigation/DataTabs';

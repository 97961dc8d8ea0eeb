export { FilesScreen as default } from '@/components/FilesScreen';

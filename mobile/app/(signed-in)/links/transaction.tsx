export { ImportedRowScreen as default } from '@/components/ImportedRowScreen';

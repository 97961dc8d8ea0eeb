export { ViewEditorScreen as default } from '@/components/ViewEditorScreen';

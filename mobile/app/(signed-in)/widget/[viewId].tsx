export { WidgetScreen as default } from '@/components/WidgetScreen';

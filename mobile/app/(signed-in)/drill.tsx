export { DrillScreen as default } from '@/components/DrillScreen';

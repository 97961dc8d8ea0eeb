export { LabelsScreen as default } from '@/components/LabelsScreen';

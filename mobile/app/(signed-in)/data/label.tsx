export { LabelFormScreen as default } from '@/components/LabelFormScreen';

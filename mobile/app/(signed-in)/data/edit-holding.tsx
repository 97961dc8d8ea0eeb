export { HoldingFormScreen as default } from '@/components/HoldingFormScreen';

export { RateFormScreen as default } from '@/components/RateFormScreen';

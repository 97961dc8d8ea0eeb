export { ValuationFormScreen as default } from '@/components/ValuationFormScreen';

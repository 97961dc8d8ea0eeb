export { RatesScreen as default } from '@/components/RatesScreen';

export { LinkedAccountScreen as default } from '@/components/LinkedAccountScreen';

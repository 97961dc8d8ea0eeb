export { HoldingScreen as default } from '@/components/HoldingScreen';

export { CloseHoldingScreen as default } from '@/components/CloseHoldingScreen';

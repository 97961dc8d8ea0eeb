export { HoldingsScreen as default } from '@/components/HoldingsScreen';

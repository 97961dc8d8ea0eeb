export { PortfoliosScreen as default } from '@/components/PortfoliosScreen';

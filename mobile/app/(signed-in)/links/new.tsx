export { LinkFlowScreen as default } from '@/components/LinkFlowScreen';

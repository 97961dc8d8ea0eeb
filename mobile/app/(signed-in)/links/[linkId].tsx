export { LinkScreen as default } from '@/components/LinkScreen';

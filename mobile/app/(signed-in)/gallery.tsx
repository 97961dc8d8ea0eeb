export { GalleryScreen as default } from '@/components/GalleryScreen';

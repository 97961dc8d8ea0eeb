export { ToHome as default } from '@/navigation/ToHome';

export { PhotoViewerScreen as default } from '@/features/details';

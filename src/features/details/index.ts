export { DetailsScreen } from './DetailsScreen';
export { PhotoViewerScreen } from './PhotoViewerScreen';

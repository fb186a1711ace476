import type { OneSide, PhotoTools } from '@/native';
import { PHOTO_MAX_SIDE_PX, THUMBNAIL_MAX_SIDE_PX } from '@lorg/contract';
import type { NewPhoto } from './formValues';

/** Only the longer side is given, since giving both would distort. It never enlarges. */
function fitWithin(maxSide: number, { width, height }: { width: number; height: number }): OneSide {
  return width >= height
    ? { width: Math.min(width, maxSide) }
    : { height: Math.min(height, maxSide) };
}

export async function preparePhoto(tools: PhotoTools, uri: string): Promise<NewPhoto> {
  const size = await tools.measure(uri);
  const photoUri = await tools.saveAsJpeg(uri, fitWithin(PHOTO_MAX_SIDE_PX, size));
  const thumbnailUri = await tools.saveAsJpeg(photoUri, fitWithin(THUMBNAIL_MAX_SIDE_PX, size));
  return { photoUri, thumbnailUri };
}

import { PHOTO_MAX_MEGAPIXELS, PHOTO_MAX_SIDE_PX, THUMBNAIL_MAX_SIDE_PX } from '@lorg/contract';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { badField } from '../http/HttpError.ts';
import type { PhotoFiles } from './files.ts';
import type { Upload } from './readUpload.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Decoding a large JPEG can take hundreds of megabytes, and no image is ever read twice.
const oneAtATime = pLimit(1);
sharp.cache(false);

/** Camera files carry their GPS position. Writing a new JPEG leaves all metadata behind. */
async function reencode(field: keyof Upload, bytes: Buffer, maxSide: number): Promise<Buffer> {
  function refuseAsDamaged(): never {
    throw badField(field, `The ${field} is damaged or incomplete`);
  }

  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw badField(field, `The ${field} must be a JPEG`);
  }
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > PHOTO_MAX_MEGAPIXELS * 1_000_000) {
    throw badField(field, `The ${field} must be at most ${PHOTO_MAX_MEGAPIXELS} megapixels`);
  }
  const upright = image
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
  return upright.jpeg().toBuffer().catch(refuseAsDamaged);
}

export function reencodeUpload(upload: Upload): Promise<PhotoFiles> {
  return oneAtATime(async () => {
    const photo = await reencode('photo', await readFile(upload.photo), PHOTO_MAX_SIDE_PX);
    const small = upload.thumbnail ? await readFile(upload.thumbnail) : photo;
    const thumbnail = await reencode('thumbnail', small, THUMBNAIL_MAX_SIDE_PX);
    return { photo, thumbnail };
  });
}

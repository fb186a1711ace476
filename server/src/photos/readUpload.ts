import { PHOTO_MAX_MEGABYTES } from '@lorg/contract';
import type { FastifyRequest } from 'fastify';
import { badField, HttpError } from '../http/HttpError.ts';

export interface Upload {
  photo: Buffer;
  thumbnail?: Buffer;
}

const LIMITS = {
  fileSize: PHOTO_MAX_MEGABYTES * 1024 * 1024,
  files: 2,
  parts: 10,
  fieldSize: 1024,
};
const TOO_LARGE = {
  code: 'too_large',
  message: `The photo must be at most ${PHOTO_MAX_MEGABYTES} MB`,
};

async function readFiles(request: FastifyRequest): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  try {
    for await (const file of request.files({ limits: LIMITS })) {
      files.set(file.fieldname, await file.toBuffer());
    }
    return files;
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw new HttpError(413, TOO_LARGE);
    throw badField('photo', 'The upload must be a complete multipart form of at most two files');
  }
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const files = await readFiles(request);
  const photo = files.get('photo');
  if (!photo) throw badField('photo', 'The upload needs a file named photo');
  return { photo, thumbnail: files.get('thumbnail') };
}

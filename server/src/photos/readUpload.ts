import { PHOTO_MAX_MEGABYTES } from '@lorg/contract';
import type { FastifyRequest } from 'fastify';
import { badField, HttpError } from '../http/HttpError.ts';
import { storageFailure } from './files.ts';

/** Paths of temporary files, which are deleted once the request has its reply. */
export interface Upload {
  photo: string;
  thumbnail?: string;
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

function refuse(error: NodeJS.ErrnoException): never {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new HttpError(413, TOO_LARGE);
  if (error.syscall) throw storageFailure(error);
  throw badField('photo', 'The upload must be a complete multipart form of at most two files');
}

/** Uploads wait their turn on disk, so that many at once take no more memory than one. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { files } = await request.saveRequestFiles({ limits: LIMITS }).catch(refuse);
  const pathOf = (name: string) => files.find(({ fieldname }) => fieldname === name)?.filepath;
  const photo = pathOf('photo');
  if (!photo) throw badField('photo', 'The upload needs a file named photo');
  return { photo, thumbnail: pathOf('thumbnail') };
}

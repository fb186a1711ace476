import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HttpError } from '../http/HttpError.ts';
import { photoFileNames } from './names.ts';

export interface PhotoFiles {
  photo: Buffer;
  thumbnail: Buffer;
}

const NOT_STORED = { code: 'storage_failed', message: 'We cannot store photos just now' };

export function storageFailure(cause: unknown): HttpError {
  return new HttpError(503, NOT_STORED, { cause });
}

export async function writePhotoFiles(
  folder: string,
  key: string,
  files: PhotoFiles,
): Promise<void> {
  const names = photoFileNames(key);
  try {
    await writeFile(join(folder, names.photo), files.photo, { flush: true });
    await writeFile(join(folder, names.thumbnail), files.thumbnail, { flush: true });
  } catch (cause) {
    throw storageFailure(cause);
  }
}

export async function removePhotoFiles(folder: string, key: string): Promise<void> {
  for (const name of Object.values(photoFileNames(key))) {
    await rm(join(folder, name), { force: true });
  }
}

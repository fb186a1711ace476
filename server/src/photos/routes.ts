import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import type { UploadedPhoto } from '@lorg/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireSession } from '../auth/sessions.ts';
import { inTransaction } from '../db/connection.ts';
import { notFound } from '../http/HttpError.ts';
import type { Services } from '../services.ts';
import { writePhotoFiles } from './files.ts';
import { photoKeyOf, photoUrls } from './names.ts';
import { purgePhotos } from './purge.ts';
import { discardPhoto, isPhotoVisible, reservePhotoKey } from './queries.ts';
import { readUpload } from './readUpload.ts';
import { reencodeUpload } from './reencode.ts';

/** A shared cache would go on serving the photo of a listing that has been removed. */
const PHONE_CACHE_ONLY = 'private, max-age=86400';

async function storeUpload(
  services: Services,
  request: FastifyRequest,
  posterId: string,
): Promise<UploadedPhoto> {
  const { db, config } = services;
  const photoKey = await inTransaction(db, (transaction) => reservePhotoKey(transaction, posterId));
  try {
    const files = await reencodeUpload(await readUpload(request));
    await writePhotoFiles(config.PHOTO_DIR, photoKey, files);
    // The poster may have deleted their account while this upload was under way.
    await requireSession(db, request);
    return { photoKey, ...photoUrls(config.PUBLIC_URL, photoKey) };
  } catch (error) {
    await discardPhoto(db, photoKey);
    await purgePhotos(services, request.log);
    throw error;
  }
}

export async function photoRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { db, config } = services;
  await app.register(multipart);
  await app.register(fastifyStatic, {
    root: config.PHOTO_DIR,
    serve: false,
    cacheControl: false,
    setHeaders: (response) => response.setHeader('cache-control', PHONE_CACHE_ONLY),
  });

  app.post('/photos', async (request, reply) => {
    const { posterId } = await requireSession(db, request);
    const photo = await storeUpload(services, request, posterId);
    return reply.code(201).send(photo);
  });

  app.get<{ Params: { file: string } }>('/photos/:file', async (request, reply) => {
    const key = photoKeyOf(request.params.file);
    if (!key || !(await isPhotoVisible(db, key))) throw notFound('There is no such photo');
    return reply.sendFile(request.params.file);
  });
}

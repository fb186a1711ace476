import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../http/HttpError.ts';
import type { Services } from '../services.ts';
import { photoKeyOf } from './names.ts';
import { isPhotoVisible } from './queries.ts';

/** A shared cache would go on serving the photo of a listing that has been removed. */
const PHONE_CACHE_ONLY = 'private, max-age=86400';

export async function photoRoutes(app: FastifyInstance, { db, config }: Services): Promise<void> {
  await app.register(fastifyStatic, {
    root: config.PHOTO_DIR,
    serve: false,
    cacheControl: false,
    setHeaders: (response) => response.setHeader('cache-control', PHONE_CACHE_ONLY),
  });

  app.get<{ Params: { file: string } }>('/photos/:file', async (request, reply) => {
    const key = photoKeyOf(request.params.file);
    if (!key || !(await isPhotoVisible(db, key))) throw notFound('There is no such photo');
    return reply.sendFile(request.params.file);
  });
}

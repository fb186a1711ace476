import { DAY_MS } from '@lorg/contract';
import { eq, isNull, lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/connection.ts';
import { loosePhotos } from '../db/tables/photos.ts';
import type { Services } from '../services.ts';
import { removePhotoFiles } from './files.ts';

export async function discardDayOldUploads(db: Database): Promise<void> {
  const dayAgo = new Date(Date.now() - DAY_MS);
  await db.update(loosePhotos).set({ ownerId: null }).where(lt(loosePhotos.createdAt, dayAgo));
}

/** Deletes discarded photos. A failure is only logged: they are hidden, and the next purge retries. */
export async function purgePhotos({ db, config }: Services, log: FastifyBaseLogger): Promise<void> {
  try {
    const discarded = await db.select().from(loosePhotos).where(isNull(loosePhotos.ownerId));
    for (const { key } of discarded) {
      await removePhotoFiles(config.PHOTO_DIR, key);
      await db.delete(loosePhotos).where(eq(loosePhotos.key, key));
    }
  } catch (error) {
    log.error({ err: error }, 'could not delete discarded photos');
  }
}

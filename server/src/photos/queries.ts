import { and, eq, isNotNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Connection, Database, Queryable } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { loosePhotos } from '../db/tables/photos.ts';
import { badField } from '../http/HttpError.ts';
import { charge } from '../http/rateLimits.ts';
import { isPublic } from '../listings/queries.ts';

export async function isPhotoVisible(db: Database, key: string): Promise<boolean> {
  const isOnListing = and(eq(listings.photoKey, key), isPublic);
  if ((await db.$count(listings, isOnListing)) > 0) return true;

  const awaitsListing = and(eq(loosePhotos.key, key), isNotNull(loosePhotos.ownerId));
  return (await db.$count(loosePhotos, awaitsListing)) > 0;
}

/** The row comes before the files, so that the disk never holds a photo that nothing tracks. */
export async function reservePhotoKey(transaction: Connection, ownerId: string): Promise<string> {
  await charge(transaction, [['uploadsPerPoster', ownerId]]);
  const key = randomUUID();
  await transaction.insert(loosePhotos).values({ key, ownerId });
  return key;
}

/** Takes a poster's own upload for a listing. It can be taken only once. */
export async function claimPhoto(
  transaction: Connection,
  key: string,
  ownerId: string,
): Promise<void> {
  const { rowCount } = await transaction
    .delete(loosePhotos)
    .where(and(eq(loosePhotos.key, key), eq(loosePhotos.ownerId, ownerId)));
  if (!rowCount) throw badField('photoKey', 'That photo is not available. Upload it again.');
}

/** Hides a photo at once, and marks its files for `purgePhotos`. */
export async function discardPhoto(db: Queryable, key: string): Promise<void> {
  await db
    .insert(loosePhotos)
    .values({ key })
    .onConflictDoUpdate({ target: loosePhotos.key, set: { ownerId: null } });
}

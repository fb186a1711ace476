import { desc, eq, type SQL } from 'drizzle-orm';
import type { Connection, Database } from '../db/connection.ts';
import { listings, usedListingIds, type ListingRow } from '../db/tables/listings.ts';
import { posters } from '../db/tables/posters.ts';
import { HttpError, notFound } from '../http/HttpError.ts';
import { LISTING_GONE_MESSAGE } from '../listings/queries.ts';
import { discardPhoto } from '../photos/queries.ts';

const NOT_YOURS = {
  code: 'forbidden',
  message: 'Only the person who posted this listing can change it',
};

export function findOwnListings(db: Database, posterId: string): Promise<ListingRow[]> {
  return db
    .select()
    .from(listings)
    .where(eq(listings.ownerId, posterId))
    .orderBy(desc(listings.createdAt), desc(listings.id));
}

/** Whether this request is the first to use the id. A parallel repeat waits here for the first. */
export async function claimListingId(transaction: Connection, id: string): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(usedListingIds)
    .values({ id })
    .onConflictDoNothing();
  if (!rowCount) return false;
  // A listing that was inserted in SQL never claimed its id.
  return (await transaction.$count(listings, eq(listings.id, id))) === 0;
}

/** Deleting an account locks the poster and then its photos. The same order avoids a deadlock. */
export async function holdPoster(transaction: Connection, posterId: string): Promise<void> {
  await transaction.select().from(posters).where(eq(posters.id, posterId)).for('key share');
}

export async function lockOwnListing(
  transaction: Connection,
  id: string,
  posterId: string,
): Promise<ListingRow> {
  const [row] = await transaction.select().from(listings).where(eq(listings.id, id)).for('update');
  if (!row) throw notFound(LISTING_GONE_MESSAGE);
  if (row.ownerId !== posterId) throw new HttpError(403, NOT_YOURS);
  return row;
}

export async function deleteListings(transaction: Connection, condition: SQL): Promise<void> {
  const deleted = await transaction
    .delete(listings)
    .where(condition)
    .returning({ photoKey: listings.photoKey });
  for (const { photoKey } of deleted) {
    if (photoKey) await discardPhoto(transaction, photoKey);
  }
}

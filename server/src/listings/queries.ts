import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import { listings, type ListingRow } from '../db/tables/listings.ts';
import { notFound } from '../http/HttpError.ts';

export const LISTING_GONE_MESSAGE = 'This listing is no longer available';

export const isPublic = ne(listings.status, 'removed');

export async function findPublicListing(
  db: Queryable,
  id: string,
): Promise<ListingRow | undefined> {
  const [row] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), isPublic));
  return row;
}

export async function requirePublicListing(db: Queryable, id: string): Promise<ListingRow> {
  const row = await findPublicListing(db, id);
  if (!row) throw notFound(LISTING_GONE_MESSAGE);
  return row;
}

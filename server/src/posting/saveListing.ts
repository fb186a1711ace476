import { listingChangesSchema, listingFieldsSchema } from '@lorg/contract';
import { eq } from 'drizzle-orm';
import type { Connection } from '../db/connection.ts';
import { onlyRow } from '../db/onlyRow.ts';
import { listings, type ListingRow } from '../db/tables/listings.ts';
import { conflict } from '../http/HttpError.ts';
import { charge } from '../http/rateLimits.ts';
import { claimPhoto, discardPhoto } from '../photos/queries.ts';
import type { Geocoder } from '../places/geocoder.ts';
import { requirePlace } from '../places/requirePlace.ts';
import { holdPoster, lockOwnListing } from './queries.ts';

/** The body is still unread, because which dates it may hold depends on the saved listing. */
interface Submission {
  id: string;
  posterId: string;
  body: unknown;
}

export async function createListing(
  transaction: Connection,
  geocoder: Geocoder,
  { id, posterId, body }: Submission,
): Promise<ListingRow> {
  const fields = listingFieldsSchema().parse(body);
  requirePlace(geocoder, fields);
  await holdPoster(transaction, posterId);
  await charge(transaction, [['listingsPerPoster', posterId]]);
  if (fields.photoKey) await claimPhoto(transaction, fields.photoKey, posterId);

  return transaction
    .insert(listings)
    .values({ ...fields, id, ownerId: posterId })
    .returning()
    .then(onlyRow);
}

async function swapPhoto(
  transaction: Connection,
  saved: ListingRow,
  photoKey: string | null,
): Promise<void> {
  if (photoKey === saved.photoKey) return;
  if (photoKey) await claimPhoto(transaction, photoKey, saved.ownerId);
  if (saved.photoKey) await discardPhoto(transaction, saved.photoKey);
}

export async function editListing(
  transaction: Connection,
  geocoder: Geocoder,
  { id, posterId, body }: Submission,
): Promise<ListingRow> {
  const saved = await lockOwnListing(transaction, id, posterId);
  if (saved.status === 'removed') {
    throw conflict('This listing was removed, so it cannot be changed');
  }

  const changes = listingChangesSchema(saved.eventDate).parse(body);
  const { lat = saved.lat, lng = saved.lng, photoKey = saved.photoKey } = changes;
  if (lat !== saved.lat || lng !== saved.lng) requirePlace(geocoder, { lat, lng });
  await swapPhoto(transaction, saved, photoKey);

  return transaction
    .update(listings)
    .set({ ...changes, updatedAt: new Date() })
    .where(eq(listings.id, id))
    .returning()
    .then(onlyRow);
}

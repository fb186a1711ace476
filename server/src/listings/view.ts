import type { Listing } from '@lorg/contract';
import type { ListingRow } from '../db/tables/listings.ts';
import { photoUrls } from '../photos/names.ts';

const NO_PHOTO = { photoUrl: null, thumbUrl: null };

export function toOwnerView(row: ListingRow, publicUrl: string): Listing {
  const { ownerId, searchWords, summaryFields, createdAt, updatedAt, ...fields } = row;
  return {
    ...fields,
    ...(row.photoKey ? photoUrls(publicUrl, row.photoKey) : NO_PHOTO),
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
    webUrl: `${publicUrl}/l/${row.id}`,
  };
}

/** Once a pet is home, nobody needs to ring its owner. */
export function toPublicView(row: ListingRow, publicUrl: string): Listing {
  const listing = toOwnerView(row, publicUrl);
  return row.status === 'active' ? listing : { ...listing, contactPhone: null };
}

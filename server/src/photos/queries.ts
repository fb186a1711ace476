import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { isPublic } from '../listings/queries.ts';

export async function isPhotoVisible(db: Database, key: string): Promise<boolean> {
  return (await db.$count(listings, and(eq(listings.photoKey, key), isPublic))) > 0;
}

import { eq, inArray } from 'drizzle-orm';
import type { Connection } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { posters } from '../db/tables/posters.ts';
import { loginCodes } from '../db/tables/signIn.ts';
import { deleteListings } from '../posting/queries.ts';

/** Foreign keys see to the rest: sessions and messages go, and unattached uploads lose their owner. */
export async function deleteAccount(transaction: Connection, posterId: string): Promise<void> {
  const isThisPoster = eq(posters.id, posterId);
  const theirEmail = transaction.select({ email: posters.email }).from(posters).where(isThisPoster);
  // Signing in locks the code and then the poster, so the same order avoids a deadlock.
  await transaction.delete(loginCodes).where(inArray(loginCodes.email, theirEmail));
  // This lock keeps a listing from being posted while the others are deleted.
  await transaction.select().from(posters).where(isThisPoster).for('update');

  await deleteListings(transaction, eq(listings.ownerId, posterId));
  await transaction.delete(posters).where(isThisPoster);
}

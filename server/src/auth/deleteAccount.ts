import { eq } from 'drizzle-orm';
import type { Connection } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { posters } from '../db/tables/posters.ts';
import { loginCodes } from '../db/tables/signIn.ts';
import { deleteListings } from '../posting/queries.ts';

/** Foreign keys see to the rest: sessions and messages go, and unattached uploads lose their owner. */
export async function deleteAccount(transaction: Connection, posterId: string): Promise<void> {
  // The lock keeps a listing from being posted while the others are deleted.
  const [poster] = await transaction
    .select()
    .from(posters)
    .where(eq(posters.id, posterId))
    .for('update');
  if (!poster) return;

  await deleteListings(transaction, eq(listings.ownerId, posterId));
  await transaction.delete(loginCodes).where(eq(loginCodes.email, poster.email));
  await transaction.delete(posters).where(eq(posters.id, posterId));
}

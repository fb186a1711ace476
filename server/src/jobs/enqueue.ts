import { sql } from 'drizzle-orm';
import type { Connection } from '../db/connection.ts';

export type DeliveryTask = 'relay_message' | 'mail_feedback';

/** In the caller's transaction, so that a saved message always has its job. */
export async function enqueueDelivery(
  transaction: Connection,
  task: DeliveryTask,
  id: string,
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${task}, ${JSON.stringify({ id })})`,
  );
}

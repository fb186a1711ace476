import type { Feedback } from '@lorg/contract';
import { randomUUID } from 'node:crypto';
import type { Connection } from '../db/connection.ts';
import { feedback } from '../db/tables/messages.ts';
import { charge } from '../http/rateLimits.ts';
import { enqueueDelivery } from '../jobs/enqueue.ts';

export async function acceptFeedback(
  transaction: Connection,
  { deviceId, ...fields }: Feedback,
  network: string,
): Promise<void> {
  const id = fields.id ?? randomUUID();
  const { rowCount } = await transaction
    .insert(feedback)
    .values({ ...fields, id })
    .onConflictDoNothing();
  const isRepeat = rowCount === 0;
  if (isRepeat) return;

  await charge(transaction, [
    ['feedbackPerDevice', deviceId],
    ['feedbackPerIp', network],
  ]);
  await enqueueDelivery(transaction, 'mail_feedback', id);
}

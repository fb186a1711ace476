import type { ContactMessage } from '@lorg/contract';
import { randomUUID } from 'node:crypto';
import type { Connection } from '../db/connection.ts';
import { contactMessages } from '../db/tables/messages.ts';
import { conflict } from '../http/HttpError.ts';
import { charge } from '../http/rateLimits.ts';
import { enqueueDelivery } from '../jobs/enqueue.ts';
import { requirePublicListing } from '../listings/queries.ts';

interface Submission {
  listingId: string;
  message: ContactMessage;
  network: string;
}

export async function acceptMessage(
  transaction: Connection,
  { listingId, message, network }: Submission,
): Promise<void> {
  const listing = await requirePublicListing(transaction, listingId);
  const id = message.id ?? randomUUID();
  const { rowCount } = await transaction
    .insert(contactMessages)
    .values({ ...message, id, listingId })
    .onConflictDoNothing();
  const isRepeat = rowCount === 0;
  if (isRepeat) return;

  if (listing.status === 'reunited') {
    throw conflict('This pet is home, so its listing takes no more messages');
  }
  await charge(transaction, [
    ['messagesPerSender', message.senderEmail],
    ['messagesPerListing', listingId],
    ['messagesPerIpAndListing', `${network} ${listingId}`],
  ]);
  await enqueueDelivery(transaction, 'relay_message', id);
}

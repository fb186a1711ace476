import { headlineOf, type Listing } from '@lorg/contract';
import { and, eq } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { listings } from '../db/tables/listings.ts';
import { contactMessages } from '../db/tables/messages.ts';
import { posters } from '../db/tables/posters.ts';
import { toOwnerView } from '../listings/view.ts';
import { deliver } from '../mail/deliver.ts';
import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';

type MessageRow = typeof contactMessages.$inferSelect;

function relayMail(message: MessageRow, listing: Listing, posterEmail: string): Mail {
  return {
    to: posterEmail,
    replyTo: { name: message.senderName, address: message.senderEmail },
    subject: `A message about your listing: ${headlineOf(listing)}`,
    paragraphs: [
      `${message.senderName} (${message.senderEmail}) wrote to you through Lorg:`,
      message.body,
      `Your listing: ${listing.webUrl}`,
      'The sender has not seen your e-mail address. Replying reveals it to them.',
      'Never pay anyone who claims to have a pet.',
    ],
  };
}

export async function relayMessage(
  { db, mailer, config }: Services,
  id: string,
  job: Job,
): Promise<void> {
  const isWaiting = and(eq(contactMessages.id, id), eq(contactMessages.deliveryState, 'queued'));
  const [waiting] = await db
    .select({ message: contactMessages, listing: listings, posterEmail: posters.email })
    .from(contactMessages)
    .innerJoin(listings, eq(listings.id, contactMessages.listingId))
    .innerJoin(posters, eq(posters.id, listings.ownerId))
    .where(isWaiting);
  if (!waiting) return;

  const listing = toOwnerView(waiting.listing, config.PUBLIC_URL);
  const mail = relayMail(waiting.message, listing, waiting.posterEmail);
  const deliveryState = await deliver(mailer, mail, job);
  await db.update(contactMessages).set({ deliveryState }).where(isWaiting);
}

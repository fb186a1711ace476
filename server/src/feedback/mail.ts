import { and, eq } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { feedback } from '../db/tables/messages.ts';
import { deliver } from '../mail/deliver.ts';
import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';

type FeedbackRow = typeof feedback.$inferSelect;

function feedbackMail({ email, body, appVersion }: FeedbackRow, operatorEmail: string): Mail {
  return {
    to: operatorEmail,
    replyTo: email ? { name: '', address: email } : undefined,
    subject: 'Feedback on Lorg',
    paragraphs: [body, `From: ${email ?? 'no address given'}`, `App version: ${appVersion}`],
  };
}

export async function mailFeedback(
  { db, mailer, config }: Services,
  id: string,
  job: Job,
): Promise<void> {
  const isWaiting = and(eq(feedback.id, id), eq(feedback.deliveryState, 'queued'));
  const [waiting] = await db.select().from(feedback).where(isWaiting);
  if (!waiting) return;

  const deliveryState = await deliver(mailer, feedbackMail(waiting, config.FEEDBACK_TO), job);
  await db.update(feedback).set({ deliveryState }).where(isWaiting);
}

import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  /** Name and address stay apart, so that nothing typed in a name can become a recipient. */
  replyTo?: { name: string; address: string };
  subject: string;
  paragraphs: string[];
}

export interface Mailer {
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
}

const CONNECT_TIMEOUT_MS = 5000;
const SILENCE_TIMEOUT_MS = 15_000;

const permanentRefusal = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
});

/** A refused recipient or message will never go. A refused login or sender is ours to fix. */
export function isPermanentRefusal(error: unknown): boolean {
  return permanentRefusal.safeParse(error).success;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: SILENCE_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });

  return {
    async send({ paragraphs, ...headers }, signal) {
      await transport.sendMail({
        from: MAIL_FROM,
        ...headers,
        signal,
        text: paragraphs.join('\n\n'),
      });
    },
  };
}

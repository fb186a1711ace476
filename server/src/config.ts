import { resolve } from 'node:path';
import { z } from 'zod';

const SECRET_MIN_LENGTH = 16;
const HIGHEST_PORT = 65_535;

function url(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address like ${example}` });
}

function wholeNumber(meaning: string, max: number) {
  const message = `must be ${meaning}`;
  return z
    .string(message)
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(max, message));
}

const mailbox = z.string('must be an e-mail address').regex(/^.+@.+$/, 'must be an e-mail address');

const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host:5432/lorg'),
  HOST: z.string().min(1, 'must be an address to listen on').default('127.0.0.1'),
  PORT: wholeNumber('a port number', HIGHEST_PORT).default(4000),
  PUBLIC_URL: url(/^https?$/, 'https://example.ie').transform((base) => base.replace(/\/+$/, '')),
  PHOTO_DIR: z
    .string('must be a folder')
    .min(1, 'must be a folder')
    .transform((folder) => resolve(folder)),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: mailbox,
  FEEDBACK_TO: mailbox,
  LOGIN_CODE_SECRET: z
    .string('must be a long random text')
    .min(SECRET_MIN_LENGTH, `must have at least ${SECRET_MIN_LENGTH} characters`),
  TRUST_PROXY: wholeNumber('the number of proxies in front, from 0 to 10', 10),
});

export type Config = z.infer<typeof settingsSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const { data, error } = settingsSchema.safeParse(environment);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Fix these settings:\n${problems.join('\n')}`);
}

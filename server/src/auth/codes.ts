import {
  LOGIN_CODE_ATTEMPTS,
  LOGIN_CODE_DIGITS,
  LOGIN_CODE_MINUTES,
  type CodeAnswer,
} from '@lorg/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import { inTransaction, type Connection } from '../db/connection.ts';
import { loginCodes } from '../db/tables/signIn.ts';
import { HttpError } from '../http/HttpError.ts';
import { charge, refund, type Charge } from '../http/rateLimits.ts';
import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';

const SEND_LIMIT_MS = 8000;
const NOT_SENT = { code: 'mail_failed', message: 'We could not send a code to that address' };

/** Keyed, because a million codes are quick to try against a plain hash. */
function hashCode(secret: string, { email, code }: CodeAnswer): string {
  return createHmac('sha256', secret).update(`${email} ${code}`).digest('hex');
}

function codeMail({ email, code }: CodeAnswer): Mail {
  return {
    to: email,
    subject: `${code} is your Lorg code`,
    paragraphs: [
      `Your Lorg sign-in code is ${code}. It works once, for ${LOGIN_CODE_MINUTES} minutes.`,
      'Never give it to anyone. If you did not ask for it, you can ignore this e-mail.',
    ],
  };
}

async function saveCode({ db, config }: Services, answer: CodeAnswer): Promise<void> {
  const fresh = {
    codeHash: hashCode(config.LOGIN_CODE_SECRET, answer),
    expiresAt: new Date(Date.now() + LOGIN_CODE_MINUTES * 60_000),
    attempts: 0,
  };
  await db
    .insert(loginCodes)
    .values({ email: answer.email, ...fresh })
    .onConflictDoUpdate({ target: loginCodes.email, set: fresh });
}

/** Saves the code only once it is mailed, so a failed send leaves the previous one working. */
async function mailThenSave(services: Services, email: string, charges: Charge[]): Promise<void> {
  const code = String(randomInt(10 ** LOGIN_CODE_DIGITS)).padStart(LOGIN_CODE_DIGITS, '0');
  try {
    await services.mailer.send(codeMail({ email, code }), AbortSignal.timeout(SEND_LIMIT_MS));
  } catch (cause) {
    await inTransaction(services.db, (transaction) => refund(transaction, charges));
    throw new HttpError(502, NOT_SENT, { cause });
  }
  await saveCode(services, { email, code });
}

export async function sendCode(services: Services, email: string, network: string): Promise<void> {
  const charges: Charge[] = [
    ['codesPerEmail', email],
    ['codesPerIp', network],
  ];
  await inTransaction(services.db, (transaction) => charge(transaction, charges));
  await mailThenSave(services, email, charges);
}

/** Counting the attempt locks the row, so parallel guesses take turns. */
export async function spendCode(
  transaction: Connection,
  secret: string,
  answer: CodeAnswer,
): Promise<'right' | 'wrong' | 'expired'> {
  const isTheirs = eq(loginCodes.email, answer.email);
  const isLive = and(
    gt(loginCodes.expiresAt, new Date()),
    lt(loginCodes.attempts, LOGIN_CODE_ATTEMPTS),
  );
  const [saved] = await transaction
    .update(loginCodes)
    .set({ attempts: sql`${loginCodes.attempts} + 1` })
    .where(and(isTheirs, isLive))
    .returning();

  if (!saved) return 'expired';
  if (saved.codeHash !== hashCode(secret, answer)) return 'wrong';
  await transaction.delete(loginCodes).where(isTheirs);
  return 'right';
}

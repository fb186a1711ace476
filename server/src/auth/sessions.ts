import { DAY_MS, SESSION_DAYS, type Session } from '@lorg/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { hash, randomBytes } from 'node:crypto';
import type { Connection, Database } from '../db/connection.ts';
import { onlyRow } from '../db/onlyRow.ts';
import { posters } from '../db/tables/posters.ts';
import { sessions } from '../db/tables/signIn.ts';
import { HttpError } from '../http/HttpError.ts';

type SessionRow = typeof sessions.$inferSelect;

const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function startSession(transaction: Connection, email: string): Promise<Session> {
  const { id: posterId } = await transaction
    .insert(posters)
    .values({ email })
    .onConflictDoUpdate({ target: posters.email, set: { email } })
    .returning()
    .then(onlyRow);

  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(Date.now() + SESSION_DAYS * DAY_MS);
  await transaction.insert(sessions).values({ tokenHash: hashToken(token), posterId, expiresAt });
  return { token, posterId, expiresAt: expiresAt.toISOString() };
}

export async function requireSession(db: Database, request: FastifyRequest): Promise<SessionRow> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, new Date())));

  if (!session) throw new HttpError(401, { code: 'signed_out', message: 'Please sign in again' });
  return session;
}

export async function endSession(db: Database, { tokenHash }: SessionRow): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

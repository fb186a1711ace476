import { DAY_MS, MESSAGE_KEPT_DAYS } from '@lorg/contract';
import { lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { contactMessages } from '../db/tables/messages.ts';
import { rateLimits } from '../db/tables/rateLimits.ts';
import { loginCodes, sessions } from '../db/tables/signIn.ts';
import { discardDayOldUploads, purgePhotos } from '../photos/purge.ts';
import type { Services } from '../services.ts';

export async function cleanUp(services: Services, log: FastifyBaseLogger): Promise<void> {
  const { db } = services;
  const now = new Date();
  const oldestMessageKept = new Date(now.getTime() - MESSAGE_KEPT_DAYS * DAY_MS);

  await db.delete(loginCodes).where(lt(loginCodes.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await db.delete(contactMessages).where(lt(contactMessages.sentAt, oldestMessageKept));
  await discardDayOldUploads(db);
  await purgePhotos(services, log);
}

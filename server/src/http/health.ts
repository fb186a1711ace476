import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { HttpError } from './HttpError.ts';

const PING = sql`select 1`;

export async function healthRoutes(app: FastifyInstance, { db, pagesDb }: Services): Promise<void> {
  app.get('/health', async () => {
    await Promise.all([db.execute(PING), pagesDb.execute(PING)]).catch((cause: unknown) => {
      throw new HttpError(
        503,
        { code: 'unavailable', message: 'The database is not answering' },
        { cause },
      );
    });
    return { status: 'ok' };
  });
}

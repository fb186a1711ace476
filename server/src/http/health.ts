import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { HttpError } from './HttpError.ts';

export async function healthRoutes(app: FastifyInstance, { db }: Services): Promise<void> {
  app.get('/health', async () => {
    await db.execute(sql`select 1`).catch((cause: unknown) => {
      throw new HttpError(
        503,
        { code: 'unavailable', message: 'The database is not answering' },
        { cause },
      );
    });
    return { status: 'ok' };
  });
}

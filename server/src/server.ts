import type { FastifyInstance } from 'fastify';
import { mkdir } from 'node:fs/promises';
import { buildApp, type LoggerOptions } from './app.ts';
import type { Config } from './config.ts';
import { openDatabase } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';

/** The app on its real services, migrated and ready to listen. Closing it closes them. */
export async function createServer(
  config: Config,
  logger?: LoggerOptions,
): Promise<FastifyInstance> {
  await mkdir(config.PHOTO_DIR, { recursive: true });
  await migrateDatabase(config.DATABASE_URL);

  const db = openDatabase(config.DATABASE_URL);
  const app = buildApp({ db, config }, logger);
  app.addHook('onClose', () => db.$client.end());
  return app;
}

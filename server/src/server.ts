import type { FastifyInstance } from 'fastify';
import { mkdir } from 'node:fs/promises';
import { buildApp, type LoggerOptions } from './app.ts';
import type { Config } from './config.ts';
import { openDatabase } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { openPagesDatabase } from './db/pagesConnection.ts';
import { runJobs } from './jobs/worker.ts';
import { createMailer } from './mail/mailer.ts';
import { loadGeocoder } from './places/geocoder.ts';

/** The app on its real services, migrated and ready to listen. Closing it closes them. */
export async function createServer(
  config: Config,
  logger?: LoggerOptions,
): Promise<FastifyInstance> {
  await mkdir(config.PHOTO_DIR, { recursive: true });
  await migrateDatabase(config.DATABASE_URL);

  const db = openDatabase(config.DATABASE_URL);
  const pagesDb = await openPagesDatabase(config.DATABASE_URL);
  const services = { db, pagesDb, mailer: createMailer(config), geocoder: loadGeocoder(), config };
  const app = buildApp(services, logger);
  const closing = new AbortController();
  const jobsEnded = runJobs(services, app.log, closing.signal);
  app.addHook('onClose', async () => {
    closing.abort();
    await jobsEnded;
    await Promise.all([db.$client.end(), pagesDb.$client.end()]);
  });
  return app;
}

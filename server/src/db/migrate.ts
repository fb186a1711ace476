import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { serverPath } from '../paths.ts';
import { NO_TIME_LIMIT, openDatabase } from './connection.ts';

/** Servers that start together take turns. Closing the one connection frees the lock. */
export async function migrateDatabase(url: string): Promise<void> {
  const db = openDatabase(url, { max: 1, ...NO_TIME_LIMIT, idleTimeoutMillis: 0 });
  try {
    await db.execute(sql`select pg_advisory_lock(hashtext('lorg migrations'))`);
    await migrate(db, { migrationsFolder: serverPath('migrations') });
    await migrateJobQueue({ connectionString: url });
  } finally {
    await db.$client.end();
  }
}

import { inArray, sql } from 'drizzle-orm';
import { openDatabase, type Database } from '../server/src/db/connection.ts';
import { migrateDatabase } from '../server/src/db/migrate.ts';
import { posters } from '../server/src/db/tables/posters.ts';
import { createDatabaseIfMissing, databaseName } from './postgres.ts';
import { seedDatabase, TEST_LOGINS } from './seed/seedDatabase.ts';

async function tablesWithRows(db: Database): Promise<string[]> {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const filled = [];
  for (const { name } of tables) {
    const { rowCount } = await db.execute(sql`select from ${sql.identifier(name)} limit 1`);
    if (rowCount) filled.push(name);
  }
  return filled;
}

async function hasTestLogin(db: Database): Promise<boolean> {
  return (await db.$count(posters, inArray(posters.email, TEST_LOGINS))) > 0;
}

/** Creates, migrates and seeds the development database. Any other database is left untouched. */
export async function prepareDatabase(url: string, photoFolder: string): Promise<void> {
  const name = databaseName(url);
  await createDatabaseIfMissing(name);
  const db = openDatabase(url);
  try {
    const filled = await tablesWithRows(db);
    const isSeeded = filled.includes('posters') && (await hasTestLogin(db));
    if (filled.length > 0 && !isSeeded) {
      throw new Error(
        `The database "${name}" holds data but no test login. Set DATABASE_URL to another.`,
      );
    }
    await migrateDatabase(url);
    if (!isSeeded) await seedDatabase(db, photoFolder);
  } finally {
    await db.$client.end();
  }
}

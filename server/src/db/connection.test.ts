import { setUpServer } from '@test/support/setUpServer.ts';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { inTransaction, openDatabase } from './connection.ts';
import { posters } from './tables/posters.ts';

const server = setUpServer();

test('a write that follows a stalled transaction is really committed', async () => {
  const db = openDatabase(server.settings.DATABASE_URL, { max: 1, query_timeout: 1000 });
  onTestFinished(() => db.$client.end());
  const stalled = inTransaction(db, (transaction) =>
    transaction.execute(sql`select pg_sleep(2.3)`),
  );
  await expect(stalled).rejects.toThrow();

  await db.insert(posters).values({ email: 'mary@example.ie' });

  expect(await server.sql('select from posters')).toHaveLength(1);
});

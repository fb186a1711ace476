import { expect, test } from 'vitest';
import { inTransaction } from '../../server/src/db/connection.ts';
import { feedbackFields, times } from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = setUpServer();

const BLOCKED_QUERIES = `select pid from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

async function countBlockedQueries() {
  return (await server.sql(BLOCKED_QUERIES)).length;
}

function whileLocked(table, work) {
  return inTransaction(server.db, async (transaction) => {
    await transaction.execute(`lock table ${table}`);
    return work();
  });
}

test('search does not queue behind writes that are stuck', async () => {
  let writes;

  const { status } = await whileLocked('feedback', async () => {
    writes = times(20, () => server.post('/feedback', feedbackFields()));
    // The job runner listens on the pool's tenth connection.
    await expect.poll(countBlockedQueries).toBe(9);
    return server.get('/listings/search');
  });
  await Promise.all(writes);

  expect(status).toBe(200);
});

test.each([
  ['without words', '/listings/search'],
  ['with words', '/listings/search?q=collie'],
])('a search %s that the database cancels is 503', async (_, path) => {
  const { status } = await whileLocked('listings', async () => {
    const reply = server.get(path);
    await expect.poll(countBlockedQueries).toBe(1);
    await server.sql(`select pg_cancel_backend(pid) from (${BLOCKED_QUERIES}) as blocked`);
    return reply;
  });

  expect(status).toBe(503);
});

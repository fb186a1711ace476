import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, siblingDatabaseUrl } from '../../dev/postgres.ts';
import { localSettings } from '../../dev/settings.ts';
import { openDatabase } from '../../server/src/db/connection.ts';
import { listings } from '../../server/src/db/tables/listings.ts';
import { posters } from '../../server/src/db/tables/posters.ts';
import { clientFor } from './client.ts';
import { openInbox } from './inbox.ts';
import { listingFields } from './samples.ts';

function databaseHelpers(db) {
  async function sql(text, values = []) {
    return (await db.$client.query(text, values)).rows;
  }

  async function insertListings(rows) {
    if (rows.length === 0) return [];
    const email = `${randomUUID()}@example.ie`;
    const [owner] = await db.insert(posters).values({ email }).returning();
    const values = rows.map((row) => ({ ownerId: owner.id, ...listingFields(row) }));
    return db.insert(listings).values(values).returning();
  }

  return {
    sql,
    insertListings,
    insertListing: async (row = {}) => (await insertListings([row]))[0],
    /** Jobs that have failed and are waiting to be tried again. */
    waitingJobs: () =>
      sql('select * from graphile_worker.jobs where attempts > 0 and locked_at is null'),
    setStatus: (id, status) => sql('update listings set status = $2 where id = $1', [id, status]),
  };
}

/** All that a server needs around it: a throwaway database, a photo folder and an SMTP inbox. */
export async function createSurroundings(port?) {
  const databaseName = `lorg_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(databaseName);
  const databaseUrl = siblingDatabaseUrl(databaseName);
  const db = openDatabase(databaseUrl, { max: 2 });
  const photoFolder = await mkdtemp(join(tmpdir(), 'lorg-photos-'));
  const inbox = await openInbox();
  const url = `http://127.0.0.1:${port ?? (await getPort({ host: '127.0.0.1' }))}`;

  return {
    url,
    db,
    databaseName,
    inbox,
    photoFolder,
    settings: localSettings({ databaseUrl, photoFolder, publicUrl: url, smtpUrl: inbox.url }),
    ...clientFor(url),
    ...databaseHelpers(db),
    async dispose() {
      await inbox.stop();
      await db.$client.end();
      await dropDatabase(databaseName);
      await rm(photoFolder, { recursive: true, force: true });
    },
  };
}

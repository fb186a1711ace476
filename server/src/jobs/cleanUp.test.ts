import { plainJpeg, postWithPhoto } from '@test/support/images.ts';
import { signIn } from '@test/support/poster.ts';
import { messageFields } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { readdir } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';

const server = setUpServer();
let listing;

beforeEach(async () => {
  const mary = await signIn(server);
  listing = await postWithPhoto(mary);
  await mary.upload({ photo: await plainJpeg() });
  await server.post('/auth/code', { email: 'other@example.ie' });
  await server.post(`/listings/${listing.id}/contact`, messageFields());
});

async function cleanUpAfter(age, table, column) {
  await server.sql(`update ${table} set ${column} = ${column} - $1::interval`, [age]);
  await server.sql(`select graphile_worker.add_job('clean_up')`);
  await expect.poll(() => server.sql('select from graphile_worker.jobs')).toEqual([]);
}

test.each([
  ['login_codes', '9 minutes', 1, 'expires_at'],
  ['login_codes', '11 minutes', 0, 'expires_at'],
  ['sessions', '89 days', 1, 'expires_at'],
  ['sessions', '91 days', 0, 'expires_at'],
  ['contact_messages', '89 days', 1, 'sent_at'],
  ['contact_messages', '91 days', 0, 'sent_at'],
  ['loose_photos', '23 hours', 1, 'created_at'],
  ['loose_photos', '25 hours', 0, 'created_at'],
])('%s after %s has %d left', async (table, age, count, column) => {
  await cleanUpAfter(age, table, column);

  expect(await server.sql(`select from ${table}`)).toHaveLength(count);
});

test('after a day, only the attached photo is on the disk', async () => {
  await cleanUpAfter('25 hours', 'loose_photos', 'created_at');

  expect(await readdir(server.photoFolder)).toEqual([
    `${listing.photoKey}-thumb.jpg`,
    `${listing.photoKey}.jpg`,
  ]);
});

import { DAY_MS } from '@lorg/contract';
import { plainJpeg, postWithPhoto } from '@test/support/images.ts';
import { signIn } from '@test/support/poster.ts';
import { messageFields } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';

const server = setUpServer();
let mary;

beforeEach(async () => {
  mary = await signIn(server);
});

test('a token is not stored', async () => {
  expect(JSON.stringify(await server.sql('select * from sessions'))).not.toContain(mary.token);
});

test('a token lasts 90 days', () => {
  expect((Date.parse(mary.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90);
});

test('an expired token is 401', async () => {
  await server.sql(`update sessions set expires_at = now() - interval '1 second'`);

  expect((await mary.get('/me/listings')).status).toBe(401);
});

describe('deleting an account', () => {
  test.each(['posters', 'sessions', 'listings', 'contact_messages'])(
    'empties %s',
    async (table) => {
      const { body: listing } = await mary.postListing();
      await server.post(`/listings/${listing.id}/contact`, messageFields());

      await mary.delete('/me');

      expect(await server.sql(`select from ${table}`)).toEqual([]);
    },
  );

  test('deletes its photos, attached or not', async () => {
    await postWithPhoto(mary);
    await mary.upload({ photo: await plainJpeg() });

    await mary.delete('/me');

    expect(await readdir(server.photoFolder)).toEqual([]);
  });

  test("leaves other posters' listings", async () => {
    const { id } = await server.insertListing();

    await mary.delete('/me');

    expect((await server.get(`/listings/${id}`)).status).toBe(200);
  });
});

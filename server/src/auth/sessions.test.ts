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

  test('deletes a photo that is still being uploaded', async () => {
    const upload = mary.upload({ photo: await plainJpeg(7000, 7000) });
    await expect
      .poll(() => server.sql('select from loose_photos'), { interval: 1 })
      .toHaveLength(1);

    await Promise.all([mary.delete('/me'), upload]);

    expect(await readdir(server.photoFolder)).toEqual([]);
  });

  test('does not deadlock with a listing that is being posted', async () => {
    const { photoKey } = (await mary.upload({ photo: await plainJpeg() })).body;

    const replies = await Promise.all([mary.postListing({ photoKey }), mary.delete('/me')]);

    expect(replies.map(({ status }) => status)).not.toContain(500);
  });

  test("leaves other posters' listings", async () => {
    const { id } = await server.insertListing();

    await mary.delete('/me');

    expect((await server.get(`/listings/${id}`)).status).toBe(200);
  });
});

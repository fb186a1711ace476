import { signIn } from '@test/support/poster.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

test("a deleted listing's link cannot be taken over", async () => {
  const mary = await signIn(server);
  const stranger = await signIn(server, 'stranger@example.ie');
  const { id } = (await mary.postListing()).body;
  await mary.delete(`/listings/${id}`);

  expect((await stranger.postListing({ id })).status).toBe(404);
});

test('a poster makes 200 listings a day', async () => {
  const mary = await signIn(server);
  await mary.postListing();
  await server.sql(`update rate_limits set points = 200 where key like 'listingsPerPoster%'`);

  expect((await mary.postListing()).status).toBe(429);
});

test('an oversized body is 413', async () => {
  const mary = await signIn(server);

  expect((await mary.postListing({ description: 'a'.repeat(70_000) })).status).toBe(413);
});

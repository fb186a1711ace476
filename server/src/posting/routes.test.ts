import { countStatuses } from '@test/support/client.ts';
import { signIn } from '@test/support/poster.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

test('a poster makes 200 listings a day', async () => {
  const mary = await signIn(server);
  await mary.postListing();
  await server.sql(`update rate_limits set points = 199 where key like 'listingsPerPoster%'`);

  const replies = [await mary.postListing(), await mary.postListing()];

  expect(countStatuses(replies)).toEqual({ 201: 1, 429: 1 });
});

test('an oversized body is 413', async () => {
  const mary = await signIn(server);

  expect((await mary.postListing({ description: 'a'.repeat(70_000) })).status).toBe(413);
});

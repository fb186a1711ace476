import { countStatuses } from '@test/support/client.ts';
import { startRealServer } from '@test/support/realServer.ts';
import { messageFields, times } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';

const server = setUpServer(() => startRealServer({ settings: { TRUST_PROXY: '1' } }));
let listing;

beforeEach(async () => {
  listing = await server.insertListing();
});

/** Sends in parallel, each from a new sender, as our proxy would report `forwardedFor`. */
async function sendMany(count, forwardedFor) {
  const send = (index) =>
    server
      .withHeaders({ 'x-forwarded-for': forwardedFor(index) })
      .post(
        `/listings/${listing.id}/contact`,
        messageFields({ senderEmail: `${randomUUID()}@example.ie` }),
      );
  return countStatuses(await Promise.all(times(count, send)));
}

test('a listing takes 20 messages a day', async () => {
  expect(await sendMany(25, (index) => `192.0.2.${index}`)).toEqual({ 202: 20, 429: 5 });
});

test('one IP address sends a listing 10 a day', async () => {
  expect(await sendMany(12, () => '192.0.2.1')).toEqual({ 202: 10, 429: 2 });
});

test('one IPv6 network counts as one address', async () => {
  expect(await sendMany(12, (index) => `2001:db8::${index}`)).toEqual({ 202: 10, 429: 2 });
});

test('only the address that our own proxy saw counts', async () => {
  expect(await sendMany(12, (index) => `198.51.100.${index}, 192.0.2.1`)).toEqual({
    202: 10,
    429: 2,
  });
});

test("refused messages do not use up the listing's day", async () => {
  await sendMany(25, () => '192.0.2.1');

  expect(await sendMany(1, () => '192.0.2.2')).toEqual({ 202: 1 });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BOTH_APIS } from '../support/bothApis.ts';
import { countStatuses } from '../support/client.ts';
import { signIn } from '../support/poster.ts';
import { feedbackFields, messageFields, times } from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

describe.each(BOTH_APIS)('messages to %s', (_, start) => {
  const api = setUpServer(start);
  const contact = ({ id }, fields = {}) =>
    api.post(`/listings/${id}/contact`, messageFields(fields));

  test('a sender gets 5 messages an hour, in whatever case they write their address', async () => {
    const listing = await api.insertListing();
    const spelling = (index) => (index % 2 ? 'sean@example.ie' : 'SEAN@example.ie');

    const replies = await Promise.all(
      times(8, (index) => contact(listing, { senderEmail: spelling(index) })),
    );

    expect(countStatuses(replies)).toEqual({ 202: 5, 429: 3 });
  });

  test('a repeated message counts against no limit', async () => {
    const listing = await api.insertListing();
    const id = randomUUID();

    const replies = await Promise.all(times(8, () => contact(listing, { id })));

    expect(countStatuses(replies)).toEqual({ 202: 8 });
  });

  test.each([
    [9, 400],
    [10, 202],
    [2000, 202],
    [2001, 400],
  ])('a message of %d characters gets %d', async (length, status) => {
    const listing = await api.insertListing();

    expect((await contact(listing, { body: 'á'.repeat(length) })).status).toBe(status);
  });

  test.each([
    ['reunited', 409],
    ['removed', 404],
  ])('a message to a %s listing gets %d', async (status, replyStatus) => {
    const listing = await api.insertListing({ status });

    expect((await contact(listing)).status).toBe(replyStatus);
  });

  test('a message repeated after the reunion is still accepted', async () => {
    const mary = await signIn(api);
    const { body: listing } = await mary.postListing();
    const id = randomUUID();
    await contact(listing, { id });

    await mary.patch(`/listings/${listing.id}`, { status: 'reunited' });

    expect((await contact(listing, { id })).status).toBe(202);
  });

  test('a device sends 3 pieces of feedback an hour', async () => {
    const replies = await Promise.all(times(5, () => api.post('/feedback', feedbackFields())));

    expect(countStatuses(replies)).toEqual({ 202: 3, 429: 2 });
  });

  test('repeated feedback counts against no limit', async () => {
    const feedback = feedbackFields({ id: randomUUID() });

    const replies = await Promise.all(times(5, () => api.post('/feedback', feedback)));

    expect(countStatuses(replies)).toEqual({ 202: 5 });
  });
});

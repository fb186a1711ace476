import { describe, expect, test } from 'vitest';
import { BOTH_APIS } from '../support/bothApis.ts';
import { countStatuses } from '../support/client.ts';
import { signIn } from '../support/poster.ts';
import { times } from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

const email = 'mary@example.ie';

describe.each(BOTH_APIS)('signing in to %s', (_, start) => {
  const api = setUpServer(start);
  const askForCode = () => api.post('/auth/code', { email });

  test('the mailed code opens a session', async () => {
    const mary = await signIn(api);

    expect(await mary.get('/me/listings')).toMatchObject({ status: 200, body: { listings: [] } });
  });

  test('an address in another case, with spaces, is the same poster', async () => {
    const first = await signIn(api, 'mary@example.ie');

    const second = await signIn(api, ' Mary@Example.ie ');

    expect(second.posterId).toBe(first.posterId);
  });

  test('a code is good once, even when sent in parallel', async () => {
    await askForCode();
    const code = api.inbox.lastCodeFor(email);

    const replies = await Promise.all(times(4, () => api.post('/auth/verify', { email, code })));

    expect(countStatuses(replies)).toEqual({ 200: 1, 400: 3 });
  });

  test('an address gets 3 codes, even when it asks in parallel', async () => {
    const replies = await Promise.all(times(8, askForCode));

    expect(countStatuses(replies)).toEqual({ 204: 3, 429: 5 });
  });

  test('the fourth request is told to wait 15 minutes', async () => {
    await Promise.all(times(3, askForCode));

    const { headers } = await askForCode();

    expect(Math.ceil(headers.get('retry-after') / 60)).toBe(15);
  });

  test('signing out ends the token', async () => {
    const mary = await signIn(api);

    await mary.post('/auth/sign-out');

    expect((await mary.get('/me/listings')).status).toBe(401);
  });

  test.each([
    ['get', '/me/listings'],
    ['delete', '/me'],
    ['post', '/photos'],
    ['post', '/listings'],
    ['patch', '/listings/0b9f6c1e-6a4b-4c55-9a57-0d5f3f1f7a10'],
    ['delete', '/listings/0b9f6c1e-6a4b-4c55-9a57-0d5f3f1f7a10'],
  ])('%s %s needs a session', async (method, path) => {
    expect((await api[method](path)).status).toBe(401);
  });
});

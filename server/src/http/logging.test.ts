import { signIn } from '@test/support/poster.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, onTestFinished, test } from 'vitest';

const server = setUpServer();

async function logAfter(status) {
  await expect.poll(() => server.logs.join()).toContain(`"status":${status}`);
  return server.logs.join();
}

test.each([
  ['/listings', 400],
  ['/nowhere', 404],
])('the log of %s holds no query string', async (path, status) => {
  await server.get(path, { bounds: '-8.4711,51.8,-8.3,52', type: 'stolen' });

  expect(await logAfter(status)).not.toContain('8.4711');
});

test('a map that loads leaves no bounds in the log', async () => {
  await server.get('/listings', { bounds: '-8.4711,51.8,-8.3,52' });
  // A routine read has no line to wait for, so a refusal follows it.
  await server.get('/nowhere');

  expect(await logAfter(404)).not.toContain('8.4711');
});

test('the log holds no token', async () => {
  const mary = await signIn(server);

  await mary.postListing();

  expect(await logAfter(201)).not.toContain(mary.token);
});

test('a failed query is logged without the address in it', async () => {
  await server.sql('alter table login_codes add constraint broken check (false)');
  onTestFinished(() => server.sql('alter table login_codes drop constraint broken'));

  await server.post('/auth/code', { email: 'mary@example.ie' });

  expect(await logAfter(500)).not.toContain('mary@');
});

import { clientFor, countStatuses } from '@test/support/client.ts';
import { listen } from '@test/support/realServer.ts';
import { times } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

const server = setUpServer();
const email = 'mary@example.ie';
const askForCode = (client = server) => client.post('/auth/code', { email });
const answer = (code) => server.post('/auth/verify', { email, code });

async function receiveCode() {
  await askForCode();
  return server.inbox.lastCodeFor(email);
}

async function guessWrongly(code, count) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  await Promise.all(times(count, () => answer(wrongCode)));
}

test('the code is not stored', async () => {
  const code = await receiveCode();

  const [{ code_hash: stored }] = await server.sql('select code_hash from login_codes');

  expect(stored).not.toContain(code);
});

test('a code pasted with a space works', async () => {
  const code = await receiveCode();

  expect((await answer(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 400],
])('after %d parallel wrong guesses, the right code gets %d', async (count, status) => {
  const code = await receiveCode();

  await guessWrongly(code, count);

  expect((await answer(code)).status).toBe(status);
});

test.each([
  ['9 minutes 30 seconds', 200],
  ['10 minutes', 400],
])('after %s, the code gets %d', async (age, status) => {
  const code = await receiveCode();

  await server.sql('update login_codes set expires_at = expires_at - $1::interval', [age]);

  expect((await answer(code)).status).toBe(status);
});

test('the limit of 3 codes holds across two servers', async () => {
  const second = await listen({ ...server.settings, PORT: '0' });
  onTestFinished(() => second.close());
  const clients = [server, clientFor(second.listeningOrigin)];

  const replies = await Promise.all(times(10, (index) => askForCode(clients[index % 2])));

  expect(countStatuses(replies)).toEqual({ 204: 3, 429: 7 });
});

test('one IP address gets 300 codes an hour', async () => {
  await askForCode();
  await server.sql(`update rate_limits set points = 299 where key like 'codesPerIp%'`);

  expect(countStatuses([await askForCode(), await askForCode()])).toEqual({ 204: 1, 429: 1 });
});

test('SMTP being down is a 502', async () => {
  await server.inbox.stop();

  expect((await askForCode()).status).toBe(502);
});

test('a send that would take 10 s is called off, with a 502 and no mail', async () => {
  const pause = setTimeout(10_000);
  await server.inbox.start({ onRcptTo: (_address, _session, accept) => pause.then(accept) });

  const { status } = await askForCode();
  await pause.then(() => setTimeout(300));

  expect({ status, mails: server.inbox.mails }).toEqual({ status: 502, mails: [] });
});

test("an address typed with a phone's curly apostrophe gets its code", async () => {
  await server.post('/auth/code', { email: 'sean.o’brien@example.ie' });

  expect(server.inbox.mailsTo("sean.o'brien@example.ie")).toHaveLength(1);
});

test('codes that were not sent cost none of the three', async () => {
  await server.inbox.stop();
  await Promise.all(times(6, () => askForCode()));
  await server.inbox.start();

  const replies = await Promise.all(times(4, () => askForCode()));

  expect(countStatuses(replies)).toEqual({ 204: 3, 429: 1 });
});

test('a failed resend leaves the earlier code working', async () => {
  const code = await receiveCode();
  await server.inbox.stop();

  await askForCode();

  expect((await answer(code)).status).toBe(200);
});

import { signIn } from '@test/support/poster.ts';
import { listen } from '@test/support/realServer.ts';
import { messageFields, times } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

const server = setUpServer();
const POSTER = 'mary@example.ie';
let listing;

beforeEach(async () => {
  const mary = await signIn(server, POSTER);
  listing = (await mary.postListing()).body;
  server.inbox.mails.length = 0;
});

const send = (fields = {}) => server.post(`/listings/${listing.id}/contact`, messageFields(fields));

async function deliveryStates() {
  const rows = await server.sql('select delivery_state from contact_messages');
  return rows.map((row) => row.delivery_state);
}

async function relay(fields = {}) {
  await send(fields);
  await expect.poll(deliveryStates).toEqual(['sent']);
  return server.inbox.mails[0];
}

async function sendAndFailOnce() {
  await send();
  await expect.poll(server.waitingJobs).toHaveLength(1);
}

function retryNow(attemptsMade) {
  const jobIds = 'array(select id from graphile_worker.jobs)';
  return server.sql(
    `select graphile_worker.reschedule_jobs(${jobIds}, run_at := now(), attempts := $1)`,
    [attemptsMade],
  );
}

test('the poster gets the message, with the sender as reply-to', async () => {
  expect(await relay()).toMatchObject({
    recipients: [POSTER],
    replyTo: { value: [{ name: 'Seán', address: 'sean@example.ie' }] },
    text: expect.stringContaining('I saw him on the quay'),
  });
});

test('the mail warns that replying reveals the address', async () => {
  expect((await relay()).text).toContain('Replying reveals it');
});

test.each([
  'Seán\r\nBcc: third@example.ie',
  'Seán, third@example.ie',
  'Seán" <third@example.ie>, "',
])('the name %j adds no address', async (senderName) => {
  const mail = await relay({ senderName });

  expect(mail).toMatchObject({
    recipients: [POSTER],
    replyTo: { value: [{ address: 'sean@example.ie' }] },
  });
});

test('a repeated message is mailed once', async () => {
  const id = randomUUID();
  await Promise.all(times(3, () => send({ id })));

  await relay({ id });

  expect(server.inbox.mails).toHaveLength(1);
});

test('two servers mail each message once', async () => {
  const second = await listen({ ...server.settings, PORT: '0' });
  onTestFinished(() => second.close());

  await Promise.all(times(5, () => send()));
  await expect.poll(deliveryStates).toEqual(times(5, () => 'sent'));

  expect(server.inbox.mails).toHaveLength(5);
});

test('a message is accepted while SMTP is down', async () => {
  await server.inbox.stop();

  expect((await send()).status).toBe(202);
});

test.each([
  ['is down', () => server.inbox.stop()],
  ['defers the recipient', () => server.inbox.refuseRecipients(451)],
  ['refuses our own sender address', () => server.inbox.refuseSender(550)],
])('a message stays queued while SMTP %s', async (_, breakSmtp) => {
  await breakSmtp();

  await sendAndFailOnce();

  expect(await deliveryStates()).toEqual(['queued']);
});

test('a queued message goes when SMTP is back', async () => {
  await server.inbox.stop();
  await sendAndFailOnce();

  await server.inbox.start();
  await retryNow(1);

  await expect.poll(deliveryStates).toEqual(['sent']);
});

test('a permanent refusal fails the message', async () => {
  await server.inbox.refuseRecipients(550);

  await send();

  await expect.poll(deliveryStates).toEqual(['failed']);
});

test('the last attempt fails the message', async () => {
  await server.inbox.stop();
  await sendAndFailOnce();

  await retryNow(24);

  await expect.poll(deliveryStates).toEqual(['failed']);
});

test("a refusal that quotes the poster's address is logged without it", async () => {
  await server.inbox.refuseRecipients(451);

  await sendAndFailOnce();

  expect(server.logs.join()).toContain('EENVELOPE');
  expect(server.logs.join()).not.toContain(POSTER);
});

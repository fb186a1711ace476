import { afterEach, beforeEach, expect, test } from 'vitest';
import { signIn } from '../support/poster.ts';
import { listen } from '../support/realServer.ts';
import { idsOf, messageFields, times } from '../support/samples.ts';
import { spawnServer } from '../support/serverProcess.ts';
import { createSurroundings } from '../support/surroundings.ts';

let server;

beforeEach(async () => {
  server = await createSurroundings();
});
afterEach(() => server.dispose());

test('servers that start at once on an empty database all come up', async () => {
  const apps = await Promise.all(times(3, () => listen({ ...server.settings, PORT: '0' })));

  const replies = await Promise.all(
    apps.map((app) => server.get(`${app.listeningOrigin}/listings/search`)),
  );
  await Promise.all(apps.map((app) => app.close()));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a message accepted while SMTP is down arrives once after a kill and a restart', async () => {
  const first = await spawnServer(server.settings);
  const { id } = await server.insertListing();
  await server.inbox.stop();
  await server.post(`/listings/${id}/contact`, messageFields());
  await expect.poll(server.waitingJobs).toHaveLength(1);

  await first.signal('SIGKILL');
  await server.inbox.start();
  await spawnServer(server.settings);
  await expect.poll(() => server.sql('select from graphile_worker.jobs')).toEqual([]);

  expect(server.inbox.mails).toHaveLength(1);
});

test('a kill during writes loses nothing that was acknowledged', async () => {
  const running = await spawnServer(server.settings);
  const mary = await signIn(server);
  const acknowledged = [];
  async function postThenMaybeKill() {
    const { status, body } = await mary.postListing();
    if (status === 201) acknowledged.push(body.id);
    if (acknowledged.length === 20) await running.signal('SIGKILL');
  }

  await Promise.allSettled(times(100, postThenMaybeKill));

  expect(acknowledged.length).toBeGreaterThanOrEqual(20);
  expect(idsOf(await server.sql('select id from listings'))).toEqual(
    expect.arrayContaining(acknowledged),
  );
});

test('SIGTERM finishes the request in flight, then exits cleanly', async () => {
  const running = await spawnServer(server.settings);
  let exitCode;
  await server.inbox.start({
    onRcptTo(_address, _session, accept) {
      exitCode = running.signal('SIGTERM');
      setTimeout(accept, 300);
    },
  });

  const { status } = await server.post('/auth/code', { email: 'mary@example.ie' });

  expect({ status, exitCode: await exitCode }).toEqual({ status: 204, exitCode: 0 });
});

import { afterEach, beforeEach, expect, test } from 'vitest';
import { cuttableLinkTo } from '../support/cuttableLink.ts';
import { listen } from '../support/realServer.ts';
import { feedbackFields } from '../support/samples.ts';
import { createSurroundings } from '../support/surroundings.ts';

let server;
let link;
let app;

beforeEach(async () => {
  server = await createSurroundings();
  link = await cuttableLinkTo(server.settings.DATABASE_URL);
  app = await listen({ ...server.settings, DATABASE_URL: link.url });
  link.cut();
});

afterEach(async () => {
  await app.close();
  link.cut();
  await server.dispose();
});

test.each([
  ['the health check', () => server.get('/health')],
  ['a read', () => server.get('/listings/search')],
  ['a write', () => server.post('/feedback', feedbackFields())],
])('while the database is away, %s is 503', async (_, request) => {
  expect((await request()).status).toBe(503);
});

test('reads recover when the database is back', async () => {
  await server.get('/listings/search');

  await link.mend();

  expect((await server.get('/listings/search')).status).toBe(200);
});

test('mail flows again when the database is back', async () => {
  await server.get('/health');

  await link.mend();
  await server.post('/feedback', feedbackFields());

  await expect.poll(() => server.inbox.mails).toHaveLength(1);
});

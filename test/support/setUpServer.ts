import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startRealServer } from './realServer.ts';

/** Gives a Vitest file its own server, emptied before each test. */
export function setUpServer(start = startRealServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await start());
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}

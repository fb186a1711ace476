import { describeBadInput } from '@lorg/contract';
import express from 'express';
import { once } from 'node:events';
import { ZodError } from 'zod';
import { clientFor } from '../support/client.ts';
import { listingFields } from '../support/samples.ts';
import { addMessageRoutes } from './messages.ts';
import { addPostingRoutes } from './posting.ts';
import { addReadingRoutes } from './reading.ts';
import { addSignInRoutes, startSession } from './signIn.ts';
import { addListing, emptyStore } from './store.ts';

function replyWithError(error, _request, response, _next) {
  if (error instanceof ZodError) {
    return response.status(400).json({ error: describeBadInput(error) });
  }
  const { status = 500, headers = {}, code, message, fields } = error;
  response.status(status).set(headers).json({ error: { code, message, fields } });
}

function buildFake(store, requests, answers) {
  const app = express();
  app.use(express.json());
  app.use((request, response, next) => {
    const call = `${request.method} ${request.path}`;
    requests.push({ call, request });
    return answers.has(call) ? answers.get(call)(request, response, next) : next();
  });
  for (const addRoutes of [addReadingRoutes, addSignInRoutes, addPostingRoutes, addMessageRoutes]) {
    addRoutes(app, store);
  }
  return app.use(replyWithError);
}

/** The API in memory, for screen tests. The suite in test/api holds it to the real server. */
export async function startFakeApi() {
  const store = emptyStore();
  const requests = [];
  const answers = new Map();
  const server = buildFake(store, requests, answers).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const insertListing = (fields = {}) => addListing(store, listingFields(fields));

  return {
    url,
    store,
    ...clientFor(url),
    inbox: { lastCodeFor: (email) => store.codes.get(email) },
    insertListing,
    insertListings: (rows) => rows.map((fields) => insertListing(fields)),
    startSession: (email) => startSession(store, email),
    requestsTo: (call) => requests.filter((made) => made.call === call).map((made) => made.request),
    /** Hands a call such as "GET /listings" to the test's own Express handler. */
    answer: (call, handler) => answers.set(call, handler),
    restore: (call) => answers.delete(call),
    reset() {
      Object.assign(store, emptyStore());
      requests.length = 0;
      answers.clear();
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

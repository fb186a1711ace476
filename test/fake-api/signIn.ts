import { codeAnswerSchema, codeRequestSchema, DAY_MS, SESSION_DAYS } from '@lorg/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { badField, charge, refusal } from './store.ts';

function tokenOf(request) {
  return request.headers.authorization?.replace('Bearer ', '');
}

export function requirePosterId(store, request) {
  const posterId = store.sessions.get(tokenOf(request));
  if (!posterId) throw refusal(401, 'signed_out', 'Please sign in again');
  return posterId;
}

export function startSession(store, email) {
  const posterId = store.posterIds.get(email) ?? randomUUID();
  const token = randomUUID();
  store.posterIds.set(email, posterId);
  store.sessions.set(token, posterId);
  return { token, posterId, expiresAt: new Date(Date.now() + SESSION_DAYS * DAY_MS).toISOString() };
}

export function addSignInRoutes(app, store) {
  app.post('/auth/code', (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    charge(store, 'codesPerEmail', email);
    store.codes.set(email, String(randomInt(100_000, 1_000_000)));
    response.status(204).end();
  });

  app.post('/auth/verify', (request, response) => {
    const { email, code } = codeAnswerSchema.parse(request.body);
    if (store.codes.get(email) !== code) throw badField('code', 'That code is not right');
    store.codes.delete(email);
    response.json(startSession(store, email));
  });

  app.post('/auth/sign-out', (request, response) => {
    requirePosterId(store, request);
    store.sessions.delete(tokenOf(request));
    response.status(204).end();
  });

  app.delete('/me', (request, response) => {
    const posterId = requirePosterId(store, request);
    store.listings = store.listings.filter((row) => row.ownerId !== posterId);
    store.sessions.delete(tokenOf(request));
    response.status(204).end();
  });
}

import { codeAnswerSchema, codeRequestSchema, type Session } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import { inTransaction } from '../db/connection.ts';
import { badField } from '../http/HttpError.ts';
import { networkOf } from '../http/rateLimits.ts';
import { purgePhotos } from '../photos/purge.ts';
import type { Services } from '../services.ts';
import { sendCode, spendCode } from './codes.ts';
import { deleteAccount } from './deleteAccount.ts';
import { endSession, requireSession, startSession } from './sessions.ts';

export async function authRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { db, config } = services;

  app.post('/auth/code', async (request, reply) => {
    const { email } = codeRequestSchema.parse(request.body);
    await sendCode(services, email, networkOf(request));
    return reply.code(204).send();
  });

  app.post('/auth/verify', async (request): Promise<Session> => {
    const answer = codeAnswerSchema.parse(request.body);
    // A refusal is thrown only after the commit, or the attempt would not be counted.
    const outcome = await inTransaction(db, async (transaction) => {
      const verdict = await spendCode(transaction, config.LOGIN_CODE_SECRET, answer);
      return verdict === 'right' ? startSession(transaction, answer.email) : verdict;
    });
    if (outcome === 'wrong') throw badField('code', 'That code is not right');
    if (outcome === 'expired') {
      throw badField('code', 'That code no longer works. Ask for a new one.');
    }
    return outcome;
  });

  app.post('/auth/sign-out', async (request, reply) => {
    await endSession(db, await requireSession(db, request));
    return reply.code(204).send();
  });

  app.delete('/me', async (request, reply) => {
    const { posterId } = await requireSession(db, request);
    await inTransaction(db, (transaction) => deleteAccount(transaction, posterId));
    await purgePhotos(services, request.log);
    return reply.code(204).send();
  });
}

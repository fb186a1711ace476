import { feedbackSchema } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import { inTransaction } from '../db/connection.ts';
import { networkOf } from '../http/rateLimits.ts';
import type { Services } from '../services.ts';
import { acceptFeedback } from './queries.ts';

export async function feedbackRoutes(app: FastifyInstance, { db }: Services): Promise<void> {
  app.post('/feedback', async (request, reply) => {
    const feedback = feedbackSchema.parse(request.body);
    const network = networkOf(request);
    await inTransaction(db, (transaction) => acceptFeedback(transaction, feedback, network));
    return reply.code(202).send();
  });
}

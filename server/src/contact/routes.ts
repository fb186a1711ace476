import { contactMessageSchema, listingPathSchema } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import { inTransaction } from '../db/connection.ts';
import { networkOf } from '../http/rateLimits.ts';
import type { Services } from '../services.ts';
import { acceptMessage } from './queries.ts';

export async function contactRoutes(app: FastifyInstance, { db }: Services): Promise<void> {
  app.post('/listings/:id/contact', async (request, reply) => {
    const submission = {
      listingId: listingPathSchema.parse(request.params).id,
      message: contactMessageSchema.parse(request.body),
      network: networkOf(request),
    };
    await inTransaction(db, (transaction) => acceptMessage(transaction, submission));
    return reply.code(202).send();
  });
}

import { listingPathSchema, type Listing } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { requirePublicListing } from './queries.ts';
import { toPublicView } from './view.ts';

export async function listingRoutes(app: FastifyInstance, { db, config }: Services): Promise<void> {
  app.get('/listings/:id', async (request): Promise<Listing> => {
    const { id } = listingPathSchema.parse(request.params);
    return toPublicView(await requirePublicListing(db, id), config.PUBLIC_URL);
  });
}

import { listingPathSchema } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import { requirePublicListing } from '../listings/queries.ts';
import type { Services } from '../services.ts';
import { findMatches } from './queries.ts';

export async function matchRoutes(app: FastifyInstance, { db, config }: Services): Promise<void> {
  app.get('/listings/:id/matches', async (request) => {
    const { id } = listingPathSchema.parse(request.params);
    const listing = await requirePublicListing(db, id);
    if (listing.status !== 'active') return { matches: [] };
    return { matches: await findMatches(db, listing, config.PUBLIC_URL) };
  });
}

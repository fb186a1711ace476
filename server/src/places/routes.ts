import { placeQuerySchema, type Place } from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { requirePlace } from './requirePlace.ts';

export async function placeRoutes(app: FastifyInstance, { geocoder }: Services): Promise<void> {
  app.get('/places/lookup', async (request): Promise<Place> => {
    return requirePlace(geocoder, placeQuerySchema.parse(request.query));
  });
}

import {
  countsQuerySchema,
  MAP_PAGE_SIZE,
  mapQuerySchema,
  SEARCH_PAGE_SIZE,
  searchQuerySchema,
} from '@lorg/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { countListings } from './counts.ts';
import { mapFilters, searchFilters } from './filters.ts';
import { createPageReader } from './pages.ts';
import { hasEveryWord } from './words.ts';

const JSON_TYPE = 'application/json; charset=utf-8';

export async function searchRoutes(app: FastifyInstance, { db, config }: Services): Promise<void> {
  const readPage = createPageReader(db, config.PUBLIC_URL);

  app.get('/listings', async (request, reply) => {
    const query = mapQuerySchema.parse(request.query);
    const page = await readPage(mapFilters(query), query.limit ?? MAP_PAGE_SIZE);
    return reply.type(JSON_TYPE).send(page);
  });

  app.get('/listings/counts', async (request) => {
    const query = countsQuerySchema.parse(request.query);
    return { cells: await countListings(db, query) };
  });

  app.get('/listings/search', async (request, reply) => {
    const query = searchQuerySchema.parse(request.query);
    const words = hasEveryWord(query.q ?? '');
    const page = await readPage(searchFilters(query), SEARCH_PAGE_SIZE, words);
    return reply.type(JSON_TYPE).send(page);
  });
}

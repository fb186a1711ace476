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
import { searchByWords } from './wordSearch.ts';

const JSON_TYPE = 'application/json; charset=utf-8';

export async function searchRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const readMapPage = createPageReader(services, MAP_PAGE_SIZE);
  const readSearchPage = createPageReader(services, SEARCH_PAGE_SIZE);

  app.get('/listings', async (request, reply) => {
    const query = mapQuerySchema.parse(request.query);
    const page = await readMapPage(mapFilters(query), query.limit);
    return reply.type(JSON_TYPE).send(page.json);
  });

  app.get('/listings/counts', async (request) => {
    const query = countsQuerySchema.parse(request.query);
    return { cells: await countListings(services.db, query) };
  });

  app.get('/listings/search', async (request, reply) => {
    const query = searchQuerySchema.parse(request.query);
    const page = query.q
      ? await searchByWords(services, query)
      : await readSearchPage(searchFilters(query));
    return reply.type(JSON_TYPE).send(page.json);
  });
}

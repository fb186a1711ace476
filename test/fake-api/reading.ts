import {
  DAY_MS,
  encodeCursor,
  isInside,
  listingPathSchema,
  listingSummarySchema,
  MAP_MAX_AGE_DAYS,
  MAP_PAGE_SIZE,
  mapQuerySchema,
  SEARCH_PAGE_SIZE,
  searchQuerySchema,
} from '@lorg/contract';
import { newestFirst, requirePublicListing, toListing } from './store.ts';

function pageOf(rows, query, size) {
  const obeys = (row, filter) => !query[filter] || row[filter] === query[filter];
  const found = rows
    .filter((row) => row.status === 'active')
    .filter((row) => ['type', 'petType', 'county'].every((filter) => obeys(row, filter)))
    .filter((row) => !query.cursor || newestFirst(query.cursor, row) < 0)
    .sort(newestFirst);

  return {
    listings: found.slice(0, size).map((row) => listingSummarySchema.parse(toListing(row))),
    nextCursor: found.length > size ? encodeCursor(found[size - 1]) : null,
  };
}

/** Words, distance, counts and matches are not worked out here: a test hands in those answers. */
export function addReadingRoutes(app, store) {
  app.get('/listings', (request, response) => {
    const query = mapQuerySchema.parse(request.query);
    const oldest = Date.now() - MAP_MAX_AGE_DAYS * DAY_MS;
    const inView = store.listings.filter(
      (row) => isInside(query.bounds, row) && row.createdAt >= oldest,
    );
    response.json(pageOf(inView, query, query.limit ?? MAP_PAGE_SIZE));
  });

  app.get('/listings/search', (request, response) => {
    response.json(pageOf(store.listings, searchQuerySchema.parse(request.query), SEARCH_PAGE_SIZE));
  });

  app.get('/listings/counts', (_request, response) => response.json({ cells: [] }));
  app.get('/listings/:id/matches', (_request, response) => response.json({ matches: [] }));

  app.get('/listings/:id', (request, response) => {
    const row = requirePublicListing(store, listingPathSchema.parse(request.params).id);
    const contactPhone = row.status === 'active' ? row.contactPhone : null;
    response.json({ ...toListing(row), contactPhone });
  });
}

import { readAllPages } from '@test/support/client.ts';
import {
  CASTLEBAR,
  daysAgo,
  DUBLIN_CITY,
  idsOf,
  ISLAND_BOUNDS,
  times,
} from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

async function getCells(query = {}) {
  return (await server.get('/listings/counts', { bounds: ISLAND_BOUNDS, ...query })).body.cells;
}

test('an older listing in Mayo is counted behind 250 new ones in Dublin', async () => {
  await server.insertListing({ ...CASTLEBAR, createdAt: daysAgo(9) });
  await server.insertListings(times(250, () => DUBLIN_CITY));
  const { body } = await server.get('/listings', { bounds: ISLAND_BOUNDS });

  const cells = await getCells({ cursor: body.nextCursor });

  expect(cells).toContainEqual({ lat: CASTLEBAR.lat, lng: CASTLEBAR.lng, lost: 1, found: 0 });
});

test('a cell sits at the mean position of its listings', async () => {
  await server.insertListings([
    { lat: 53.25, lng: -8.125, type: 'lost' },
    { lat: 53.375, lng: -8.25, type: 'found' },
  ]);

  expect(await getCells()).toEqual([{ lat: 53.3125, lng: -8.1875, lost: 1, found: 1 }]);
});

test('listings all over the box are counted in at most 200 cells', async () => {
  const gridPoint = (index) => ({
    lat: 51.3 + (index % 22) * 0.2,
    lng: -10.7 + Math.floor(index / 22) * 0.25,
  });
  await server.insertListings(times(22 * 22, gridPoint));

  expect(await getCells()).toHaveLength(196);
});

test('a view of the whole world still tells Mayo from Dublin', async () => {
  await server.insertListings([CASTLEBAR, DUBLIN_CITY]);

  expect(await getCells({ bounds: '-180,-90,180,90' })).toHaveLength(2);
});

test('bounds of a single point count the listing on it', async () => {
  await server.insertListing({ lat: 53, lng: -8 });

  expect(await getCells({ bounds: '-8,53,-8,53' })).toEqual([
    { lat: 53, lng: -8, lost: 1, found: 0 },
  ]);
});

test('counts obey the pet type', async () => {
  await server.insertListing({ petType: 'dog' });

  expect(await getCells({ petType: 'cat' })).toEqual([]);
});

test('rows stamped in SQL within one millisecond each page exactly once', async () => {
  const rows = await server.insertListings(times(25, () => ({})));
  await server.sql(
    `update listings set created_at = now() + random() * interval '400 microseconds'`,
  );

  const pages = await readAllPages(server, '/listings', { bounds: ISLAND_BOUNDS, limit: 4 });

  expect(idsOf(pages.flat()).sort()).toEqual(idsOf(rows).sort());
});

test('a full reply is compressed', async () => {
  await server.insertListings(times(200, () => ({})));

  const { headers } = await server.get('/listings', { bounds: ISLAND_BOUNDS });

  expect(headers.get('content-encoding')).toBe('gzip');
});

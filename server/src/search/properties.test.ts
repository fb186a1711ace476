import { distanceKm, isInside } from '@lorg/contract';
import { readAllPages } from '@test/support/client.ts';
import { dayOf, daysAgo, idsOf } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = setUpServer();
const RUNS = { seed: 2027, numRuns: 80 };

/** Steps of a quarter degree, so that listings often sit right on the edge of the bounds. */
function degrees(min, max) {
  return fc.integer({ min: min * 4, max: max * 4 }).map((quarters) => quarters / 4);
}

const anyListing = fc.record({
  lat: degrees(51.5, 55.5),
  lng: degrees(-10.5, -5.5),
  type: fc.constantFrom('lost', 'found'),
  petType: fc.constantFrom('dog', 'cat'),
  county: fc.constantFrom('Cork', 'Down'),
  colour: fc.constantFrom('black', 'white'),
  status: fc.constantFrom('active', 'active', 'active', 'reunited', 'removed'),
  eventDate: fc.nat(40).map(dayOf),
  createdAt: fc.constantFrom(...[1, 2, 3, 179, 181].map(daysAgo)),
});

const anyLongitude = fc.oneof(degrees(-11, -5), degrees(-180, 180));
const anyBounds = fc.record({
  west: anyLongitude,
  south: fc.oneof(degrees(51, 53), degrees(-90, 53)),
  east: anyLongitude,
  north: fc.oneof(degrees(53, 56), degrees(53, 90)),
});

const anySearch = fc.record(
  {
    type: fc.constantFrom('lost', 'found'),
    petType: fc.constantFrom('dog', 'cat'),
    county: fc.constantFrom('Cork', 'Down'),
    q: fc.constantFrom('black', 'white'),
    withinDays: fc.constantFrom(7, 30),
    radiusKm: fc.constantFrom(50, 100),
  },
  { requiredKeys: [] },
);

function insertSamples(count, seed = RUNS.seed) {
  return server.insertListings(fc.sample(anyListing, { seed, numRuns: count }));
}

function newestFirst(rows) {
  return rows.toSorted(
    (first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
  );
}

function onMap(rows, bounds) {
  return rows.filter(
    (row) => row.status === 'active' && row.createdAt > daysAgo(180) && isInside(bounds, row),
  );
}

function mapQuery({ west, south, east, north }) {
  return { bounds: [west, south, east, north].join(), limit: 40 };
}

function satisfies(row, search) {
  const { type = row.type, petType = row.petType, county = row.county, q = row.colour } = search;
  const { withinDays = 99, radiusKm = 999 } = search;
  return (
    row.status === 'active' &&
    row.type === type &&
    row.petType === petType &&
    row.county === county &&
    row.colour === q &&
    row.eventDate >= dayOf(withinDays) &&
    distanceKm(row, { lat: 53.4, lng: -8 }) <= radiusKm
  );
}

test('the pages of any bounds hold each listing in them exactly once', async () => {
  const rows = await insertSamples(400);

  const property = fc.asyncProperty(anyBounds, async (bounds) => {
    const pages = await readAllPages(server, '/listings', mapQuery(bounds));

    expect(idsOf(pages.flat())).toEqual(idsOf(newestFirst(onMap(rows, bounds))));
  });
  await fc.assert(property, RUNS);
});

test.each(['lost', 'found'])(
  'a page and its counts total every %s listing in any bounds',
  async (type) => {
    const rows = await insertSamples(400);
    const ofType = (listings) => listings.filter((listing) => listing.type === type);

    const property = fc.asyncProperty(anyBounds, async (bounds) => {
      const { body: page } = await server.get('/listings', mapQuery(bounds));
      const rest = { ...mapQuery(bounds), cursor: page.nextCursor };
      const cells = page.nextCursor ? (await server.get('/listings/counts', rest)).body.cells : [];

      const counted = cells.reduce((total, cell) => total + cell[type], 0);
      expect(ofType(page.listings).length + counted).toBe(ofType(onMap(rows, bounds)).length);
    });
    await fc.assert(property, RUNS);
  },
);

test('paging any search repeats and skips nothing while listings arrive', async () => {
  const rows = await insertSamples(200);
  async function postAnother() {
    const [fields] = fc.sample(anyListing, { seed: rows.length, numRuns: 1 });
    rows.push(
      await server.insertListing({ ...fields, createdAt: new Date(Date.now() + rows.length) }),
    );
  }

  const property = fc.asyncProperty(anySearch, async (search) => {
    const expected = newestFirst(rows.filter((row) => satisfies(row, search)));
    const near = search.radiusKm ? '53.4,-8' : '';

    const pages = await readAllPages(server, '/listings/search', { ...search, near }, postAnother);

    expect(idsOf(pages.flat())).toEqual(idsOf(expected));
  });
  await fc.assert(property, RUNS);
});

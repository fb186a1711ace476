import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BOTH_APIS } from '../support/bothApis.ts';
import { readAllPages } from '../support/client.ts';
import {
  CORK_BOUNDS,
  CORK_CITY,
  daysAgo,
  DUBLIN_CITY,
  idsOf,
  listingFields,
  times,
} from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

describe.each(BOTH_APIS)('reading from %s', (_, start) => {
  const api = setUpServer(start);
  const getMap = async (query = {}) =>
    (await api.get('/listings', { bounds: CORK_BOUNDS, ...query })).body;
  const search = async (query = {}) => (await api.get('/listings/search', query)).body;

  test('an empty map is an empty page', async () => {
    expect(await getMap()).toEqual({ listings: [], nextCursor: null });
  });

  test('the map holds only the listings inside its bounds', async () => {
    const [cork] = await api.insertListings([CORK_CITY, DUBLIN_CITY]);

    expect(idsOf((await getMap()).listings)).toEqual([cork.id]);
  });

  test.each([
    ['the whole world', '-180,-90,180,90', 1],
    ['the date line and Ireland', '170,40,0,60', 1],
    ['the date line alone', '170,40,-170,60', 0],
  ])('bounds around %s work', async (_, bounds, count) => {
    await api.insertListing();

    expect((await getMap({ bounds })).listings).toHaveLength(count);
  });

  test('a summary has these fields and no others', async () => {
    const { id, eventDate } = await api.insertListing({ photoKey: 'bran' });

    const { listings } = await getMap();

    const thumbUrl = expect.stringMatching(/^http.*\/photos\/bran-thumb\.jpg$/);
    const pet = { type: 'lost', petType: 'dog', petName: 'Bran', breed: 'Beagle', colour: 'Brown' };
    expect(listings).toEqual([{ id, eventDate, thumbUrl, ...pet, ...CORK_CITY }]);
  });

  test('the map holds the 200 newest', async () => {
    const rows = await api.insertListings(
      times(201, (index) => ({ createdAt: daysAgo(index / 10) })),
    );

    expect(idsOf((await getMap()).listings)).toEqual(idsOf(rows.slice(0, 200)));
  });

  test('a listing drops off the map after 180 days', async () => {
    const [recent] = await api.insertListings([
      { createdAt: daysAgo(179.9) },
      { createdAt: daysAgo(180.1) },
    ]);

    expect(idsOf((await getMap()).listings)).toEqual([recent.id]);
  });

  test('an old listing stays searchable', async () => {
    await api.insertListing({ createdAt: daysAgo(500) });

    expect((await search()).listings).toHaveLength(1);
  });

  test.each(['reunited', 'removed'])('a %s listing leaves the map', async (status) => {
    await api.insertListing({ status });

    expect((await getMap()).listings).toEqual([]);
  });

  test.each(['reunited', 'removed'])('a %s listing leaves the search', async (status) => {
    await api.insertListing({ status });

    expect((await search()).listings).toEqual([]);
  });

  test.each([{ type: 'found' }, { petType: 'cat' }])('the map filters by %j', async (filter) => {
    const [, wanted] = await api.insertListings([{}, filter]);

    expect(idsOf((await getMap(filter)).listings)).toEqual([wanted.id]);
  });

  test.each([{ type: 'found' }, { petType: 'cat' }, { county: 'Derry' }])(
    'search filters by %j',
    async (filter) => {
      const [, wanted] = await api.insertListings([{}, filter]);

      expect(idsOf((await search(filter)).listings)).toEqual([wanted.id]);
    },
  );

  test('"both", "any" and blank filter nothing', async () => {
    await api.insertListing();

    expect((await search({ type: 'both', petType: 'any', county: '' })).listings).toHaveLength(1);
  });

  test('a filter ignores case and spaces', async () => {
    await api.insertListing(CORK_CITY);

    expect((await search({ type: 'LOST', county: ' cork ' })).listings).toHaveLength(1);
  });

  test.each([
    [25, [10, 10, 5]],
    [20, [10, 10]],
  ])('%d listings come in pages of %j', async (count, sizes) => {
    await api.insertListings(times(count, () => ({})));

    const pages = await readAllPages(api, '/listings/search');

    expect(pages.map((page) => page.length)).toEqual(sizes);
  });

  test('25 listings created in the same millisecond each page exactly once', async () => {
    const createdAt = new Date();
    const rows = await api.insertListings(times(25, () => ({ createdAt })));

    const pages = await readAllPages(api, '/listings/search');

    expect(idsOf(pages.flat())).toEqual(idsOf(rows).sort().reverse());
  });

  test('a listing has every field but its owner', async () => {
    const { id, createdAt, updatedAt } = await api.insertListing();

    const { body } = await api.get(`/listings/${id}`);

    expect(body).toEqual({
      ...listingFields(),
      id,
      status: 'active',
      photoKey: null,
      photoUrl: null,
      thumbUrl: null,
      createdAt: createdAt.toISOString(),
      updatedAt: updatedAt.toISOString(),
      webUrl: expect.stringContaining(`/l/${id}`),
    });
  });

  test('a reunited listing opens without its phone number', async () => {
    const { id } = await api.insertListing({ status: 'reunited' });

    expect((await api.get(`/listings/${id}`)).body).toMatchObject({
      status: 'reunited',
      contactPhone: null,
    });
  });

  test('a removed listing is 404', async () => {
    const { id } = await api.insertListing({ status: 'removed' });

    expect((await api.get(`/listings/${id}`)).status).toBe(404);
  });

  test('an unknown listing is 404', async () => {
    expect((await api.get(`/listings/${randomUUID()}`)).status).toBe(404);
  });

  test.each([
    ['/listings', 'bounds is required'],
    ['/listings?bounds=1,2,3', 'bounds: north is required'],
    ['/listings?bounds=1,2,3,4,5', 'bounds must be west,south,east,north'],
    ['/listings?bounds=,51,-5,56', 'bounds: west must be a number from -180 to 180'],
    ['/listings?bounds=-11,56,-5,51', 'bounds: south must not exceed north'],
    ['/listings?bounds=-11,51,-5,56&limit=201', 'limit must be a number from 1 to 200'],
    ['/listings/search?type=stolen', 'type must be one of: lost, found'],
    ['/listings/search?type=lost&type=found', 'type must be given once'],
    ['/listings/search?cursor=page2', 'cursor must be the nextCursor of an earlier page'],
    ['/listings/search?near=53,-8', 'near needs radiusKm'],
    ['/listings/search?radiusKm=5', 'radiusKm needs near'],
    [`/listings/search?q=${'a'.repeat(101)}`, 'q must be at most 100 characters'],
    ['/listings/42', 'id must be a UUID'],
  ])('%s is refused with "%s"', async (path, message) => {
    expect(await api.get(path)).toMatchObject({ status: 400, body: { error: { message } } });
  });
});

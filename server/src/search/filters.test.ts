import { CASTLEBAR, CORK_CITY, dayOf, daysAgo, idsOf, kmNorthOf } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();
const NEAR_CORK = { near: `${CORK_CITY.lat},${CORK_CITY.lng}`, radiusKm: 10 };

async function searchIds(query) {
  return idsOf((await server.get('/listings/search', query)).body.listings);
}

test('near keeps only the listings inside the radius', async () => {
  const [inside] = await server.insertListings([
    kmNorthOf(CORK_CITY, 9.9),
    kmNorthOf(CORK_CITY, 10.1),
  ]);

  expect(await searchIds(NEAR_CORK)).toEqual([inside.id]);
});

test('near is a circle, not a box', async () => {
  await server.insertListing({ lat: CORK_CITY.lat + 0.08, lng: CORK_CITY.lng + 0.13 });

  expect(await searchIds(NEAR_CORK)).toEqual([]);
});

test('near crosses the border, from Lifford to Strabane', async () => {
  const strabane = await server.insertListing({ lat: 54.827, lng: -7.463, county: 'Tyrone' });

  expect(await searchIds({ near: '54.835,-7.478', radiusKm: 2 })).toEqual([strabane.id]);
});

test('near finds a listing that is too old for the map', async () => {
  const old = await server.insertListing({ ...CORK_CITY, createdAt: daysAgo(300) });

  expect(await searchIds(NEAR_CORK)).toEqual([old.id]);
});

test('near the pole finds nothing', async () => {
  await server.insertListing();

  expect(await searchIds({ near: '90,0', radiusKm: 100 })).toEqual([]);
});

test('the past week includes the seventh day back', async () => {
  const [seventh] = await server.insertListings([{ eventDate: dayOf(7) }, { eventDate: dayOf(8) }]);

  expect(await searchIds({ withinDays: 7 })).toEqual([seventh.id]);
});

test.each([{ q: 'maigheo' }, { near: `${CASTLEBAR.lat},${CASTLEBAR.lng}`, radiusKm: 2 }])(
  '%j finds an old listing behind 21,000 newer ones',
  async (query) => {
    const old = await server.insertListing({
      ...CASTLEBAR,
      petName: 'Maigheo',
      createdAt: daysAgo(9),
    });
    const copied =
      'type, pet_type, colour, description, event_date, town, county, contact_name, owner_id';
    await server.sql(`
      insert into listings (lat, lng, ${copied})
      select 52, -8, ${copied} from listings, generate_series(1, 21000)`);

    expect(await searchIds(query)).toEqual([old.id]);
  },
);

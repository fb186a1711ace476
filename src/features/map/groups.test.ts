import { cameraAcross } from '@/lib/mapGeometry';
import { CORK_CITY, kmNorthOf } from '@test/support/samples';
import fc from 'fast-check';
import { groupMarkers, keyOf } from './groups';

const OPENING_ZOOM = cameraAcross(CORK_CITY, 3, 390).zoom;

const listingAt = (id, km) => ({ id, type: 'lost', ...kmNorthOf(CORK_CITY, km) });

test.each([
  [0.25, 2],
  [0.15, 1],
])('two listings %d km apart make %d markers at the opening zoom', (km, count) => {
  expect(groupMarkers([listingAt('a', 0), listingAt('b', km)], [], OPENING_ZOOM)).toHaveLength(
    count,
  );
});

test('pins are in the order of their ids, whatever order they load in', () => {
  const groups = groupMarkers(
    [listingAt('c', 0), listingAt('a', 1), listingAt('b', 2)],
    [],
    OPENING_ZOOM,
  );

  expect(groups.map(keyOf)).toEqual(['a', 'b', 'c']);
});

test.each(['lost', 'found'])('markers total every %s listing at any zoom', (type) => {
  const point = {
    lat: fc.double({ min: 51.3, max: 55.5, noNaN: true }),
    lng: fc.double({ min: -10.7, max: -5.3, noNaN: true }),
  };
  const anyListing = fc.record({ ...point, id: fc.uuid(), type: fc.constantFrom('lost', 'found') });
  const anyCell = fc.record({ ...point, lost: fc.nat(500), found: fc.nat(500) });
  const many = (arbitrary) => fc.array(arbitrary, { maxLength: 200, size: 'max' });
  const total = (counts) => counts.reduce((sum, count) => sum + count[type], 0);

  const property = fc.property(
    many(anyListing),
    many(anyCell),
    fc.nat(20),
    (listings, cells, zoom) => {
      const loaded = listings.filter((listing) => listing.type === type);
      expect(total(groupMarkers(listings, cells, zoom))).toBe(loaded.length + total(cells));
    },
  );
  fc.assert(property, { seed: 2027 });
});

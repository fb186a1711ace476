import { idsOf, times } from '@test/support/samples';
import { addMapped, addSearched, allSeen, forget, NOTHING_SEEN } from './seen';

const summaries = (prefix, count) => times(count, (index) => ({ id: `${prefix}${index}` }));

test('only the last 50 rows of a long search are kept', () => {
  const rows = summaries('row', 70);

  expect(allSeen(addSearched(NOTHING_SEEN, 'all', rows))).toEqual(rows.slice(20));
});

test('a full map takes only the room that search leaves', () => {
  const searched = addSearched(NOTHING_SEEN, 'all', summaries('row', 20));

  const seen = addMapped(searched, summaries('pin', 200));

  expect(allSeen(seen)).toEqual([...summaries('row', 20), ...summaries('pin', 30)]);
});

test('a listing seen in both places is kept once, as last seen', () => {
  const searched = addSearched(NOTHING_SEEN, 'all', [{ id: 'bran', colour: 'Blak' }]);

  const seen = addMapped(searched, [{ id: 'bran', colour: 'Black' }]);

  expect(allSeen(seen)).toEqual([{ id: 'bran', colour: 'Black' }]);
});

test('a search that finds nothing leaves the earlier rows', () => {
  const searched = addSearched(NOTHING_SEEN, 'all', summaries('row', 3));

  expect(allSeen(addSearched(searched, 'zebra', []))).toHaveLength(3);
});

test('a forgotten listing is gone', () => {
  const seen = addMapped(NOTHING_SEEN, summaries('pin', 2));

  expect(idsOf(allSeen(forget(seen, 'pin0')))).toEqual(['pin1']);
});

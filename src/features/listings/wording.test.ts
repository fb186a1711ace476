import { dayOf } from '@test/support/samples';
import { describeDistance, describeHowLongAgo, titleOf } from './wording';

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [13, '13 days ago'],
  [14, '2 weeks ago'],
  [61, '2 months ago'],
  [365, '1 year ago'],
])('%d days back reads "%s"', (days, text) => {
  expect(describeHowLongAgo(dayOf(days))).toBe(text);
});

test.each([
  [0.02, 'Under 100 m away'],
  [0.43, '400 m away'],
  [0.97, '1 km away'],
  [2.34, '2.3 km away'],
  [41.6, '42 km away'],
])('%d km reads "%s"', (km, text) => {
  expect(describeDistance(km)).toBe(text);
});

test('a pet with no name goes by its type', () => {
  expect(titleOf({ petName: null, petType: 'cat' })).toBe('Cat');
});

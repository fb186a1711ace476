import { expect, test } from 'vitest';
import { describeWait } from './errors.ts';

test.each([
  [1, '1 second'],
  [45, '45 seconds'],
  [61, '2 minutes'],
  [3600, '60 minutes'],
  [86_000, '24 hours'],
])('a wait of %d s reads "%s"', (seconds, text) => {
  expect(describeWait(seconds)).toBe(text);
});

import { expect, test } from 'vitest';
import { addDays, daysBetween, formatDay, todayInIreland } from './dates.ts';

test('00:30 Irish summer time is already the next day', () => {
  expect(todayInIreland(new Date('2026-07-14T23:30:00Z'))).toBe('2026-07-15');
});

test('23:30 in winter is still the same day', () => {
  expect(todayInIreland(new Date('2027-01-14T23:30:00Z'))).toBe('2027-01-14');
});

test('days are whole across a clock change', () => {
  expect(daysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2027-01-02', -3)).toBe('2026-12-30');
});

test('a day is written the Irish way', () => {
  expect(formatDay('2027-01-07')).toBe('7 January 2027');
});

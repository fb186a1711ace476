import { expect, test } from 'vitest';
import { distanceKm, isInside, roundToStreet } from './geo.ts';

test('Cork is 220 km from Dublin', () => {
  const km = distanceKm({ lat: 51.8985, lng: -8.4756 }, { lat: 53.3498, lng: -6.2603 });

  expect(km).toBeCloseTo(220, 0);
});

test.each([
  [175, true],
  [-8, true],
  [0, false],
])('bounds from 170 east to 5 west hold longitude %d: %s', (lng, isHeld) => {
  expect(isInside({ west: 170, south: 50, east: -5, north: 56 }, { lat: 53, lng })).toBe(isHeld);
});

test('a position is rounded to three decimals', () => {
  expect(roundToStreet({ lat: 51.898_47, lng: -8.475_61 })).toEqual({ lat: 51.898, lng: -8.476 });
});

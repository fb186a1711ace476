import { COUNTIES } from '@lorg/contract';
import { expect, test } from 'vitest';
import towns from '../../data/towns.json';
import { loadGeocoder } from './geocoder.ts';

const geocoder = loadGeocoder();

test.each([
  [{ lat: 51.9153, lng: -8.1805 }, 'Midleton', 'Cork'],
  [{ lat: 53.2939, lng: -6.1359 }, 'Dún Laoghaire', 'Dublin'],
  [{ lat: 54.3462, lng: -7.6413 }, 'Enniskillen', 'Fermanagh'],
])('%j is %s, %s', (pin, town, county) => {
  expect(geocoder(pin)).toEqual({ town, county });
});

test('Tory Island is in Donegal', () => {
  expect(geocoder({ lat: 55.266, lng: -8.228 })).toMatchObject({ county: 'Donegal' });
});

test('the middle of Lough Neagh is in Ireland', () => {
  expect(geocoder({ lat: 54.61, lng: -6.41 })).not.toBeNull();
});

test('the open sea inside the box is not in Ireland', () => {
  expect(geocoder({ lat: 51.4, lng: -6.5 })).toBeNull();
});

test('the bundled towns reach all 32 counties', () => {
  expect(new Set(towns.map((town) => geocoder(town).county))).toEqual(new Set(COUNTIES));
});

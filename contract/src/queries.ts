import { z } from 'zod';
import { COUNTIES } from './counties.ts';
import { cursorSchema } from './cursor.ts';
import { countCharacters, uuidField } from './fields.ts';
import type { Bounds, Point } from './geo.ts';
import { MAP_PAGE_SIZE, SEARCH_MAX_RADIUS_KM, SEARCH_WORDS_MAX_LENGTH } from './limits.ts';
import { LISTING_TYPES, PET_TYPES } from './listing.ts';
import {
  commaSeparated,
  decimal,
  filterParameter,
  optionalParameter,
  wholeNumber,
} from './parameters.ts';

const CENTURY_DAYS = 36_500;

const latitude = (name: string) => decimal(name, -90, 90);
const longitude = (name: string) => decimal(name, -180, 180);

const edgesSchema = z.tuple(
  [
    longitude('bounds: west'),
    latitude('bounds: south'),
    longitude('bounds: east'),
    latitude('bounds: north'),
  ],
  'bounds must be west,south,east,north',
);

const boundsSchema = commaSeparated('bounds')
  .pipe(edgesSchema)
  .refine(([, south, , north]) => south <= north, 'bounds: south must not exceed north')
  .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }));

const nearSchema = commaSeparated('near')
  .pipe(z.tuple([latitude('near: lat'), longitude('near: lng')], 'near must be lat,lng'))
  .transform(([lat, lng]): Point => ({ lat, lng }));

const wordsSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) <= SEARCH_WORDS_MAX_LENGTH,
    `q must be at most ${SEARCH_WORDS_MAX_LENGTH} characters`,
  );

const sharedFilters = {
  type: filterParameter('type', LISTING_TYPES),
  petType: filterParameter('petType', PET_TYPES),
  cursor: optionalParameter('cursor', cursorSchema),
};

export const countsQuerySchema = z.object({ bounds: boundsSchema, ...sharedFilters });

export const mapQuerySchema = countsQuerySchema.extend({
  limit: optionalParameter('limit', wholeNumber('limit', 1, MAP_PAGE_SIZE)),
});

export const searchQuerySchema = z
  .object({
    ...sharedFilters,
    county: filterParameter('county', COUNTIES),
    q: optionalParameter('q', wordsSchema),
    near: optionalParameter('near', nearSchema),
    radiusKm: optionalParameter('radiusKm', decimal('radiusKm', 1, SEARCH_MAX_RADIUS_KM)),
    withinDays: optionalParameter('withinDays', wholeNumber('withinDays', 0, CENTURY_DAYS)),
  })
  .refine(({ near, radiusKm }) => !near || radiusKm, {
    path: ['radiusKm'],
    error: 'near needs radiusKm',
  })
  .refine(({ near, radiusKm }) => near || !radiusKm, {
    path: ['near'],
    error: 'radiusKm needs near',
  });

export const placeQuerySchema = z.object({ lat: latitude('lat'), lng: longitude('lng') });

export const listingPathSchema = z.object({ id: uuidField('id') });

export type CountsQuery = z.infer<typeof countsQuerySchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;

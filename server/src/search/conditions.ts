import { EARTH_RADIUS_KM } from '@lorg/contract';
import {
  and,
  between,
  eq,
  gte,
  lte,
  sql,
  type Param,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { listings } from '../db/tables/listings.ts';
import { isActive } from '../db/tables/searchIndexes.ts';
import type { Filters } from './filters.ts';

function value(name: keyof Filters): Placeholder {
  return sql.placeholder(name);
}

/** Drizzle turns a placeholder's Date into text only when it is told the column. */
function instantValue(name: keyof Filters): Param {
  return sql.param(value(name), listings.createdAt);
}

/** The haversine distance, as in the contract's `distanceKm`. */
export const kmFromNear = sql`2 * ${EARTH_RADIUS_KM} * asin(sqrt(
  sin(radians(${listings.lat} - ${value('nearLat')}) / 2) ^ 2
  + cos(radians(${listings.lat})) * cos(radians(${value('nearLat')}))
    * sin(radians(${listings.lng} - ${value('nearLng')}) / 2) ^ 2
))`;

/** Each condition applies when the filter that it is listed under has a value. */
const CONDITIONS = {
  south: between(listings.lat, value('south'), value('north')),
  west: between(listings.lng, value('west'), value('east')),
  gapWest: sql`(${listings.lng} <= ${value('gapWest')} or ${listings.lng} >= ${value('gapEast')})`,
  radiusKm: lte(kmFromNear, value('radiusKm')),
  type: eq(listings.type, value('type')),
  petType: eq(listings.petType, value('petType')),
  county: eq(listings.county, value('county')),
  postedFrom: gte(listings.createdAt, instantValue('postedFrom')),
  eventFrom: gte(listings.eventDate, value('eventFrom')),
  eventTo: lte(listings.eventDate, value('eventTo')),
  cursorId: sql`(${listings.createdAt}, ${listings.id})
    < (${instantValue('cursorCreatedAt')}, ${value('cursorId')})`,
};

type ConditionName = keyof typeof CONDITIONS;

const CONDITION_NAMES = Object.keys(CONDITIONS) as ConditionName[];

export function conditionNames(filters: Filters): ConditionName[] {
  return CONDITION_NAMES.filter((name) => filters[name] !== undefined);
}

/** The WHERE clause for these filters. Run its query with the filters as placeholder values. */
export function activeAndMatching(filters: Filters): SQL | undefined {
  return and(isActive, ...conditionNames(filters).map((name) => CONDITIONS[name]));
}

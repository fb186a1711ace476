import {
  crossesDateLine,
  IRELAND_BOUNDS,
  type Bounds,
  type CountCell,
  type CountsQuery,
} from '@lorg/contract';
import { avg, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { activeAndMatching } from './conditions.ts';
import { mapFilters } from './filters.ts';

/** 14 by 14 is the largest square grid within the limit of 200 cells. */
const CELLS_PER_SIDE = 14;
const SMALLEST_SPAN_DEGREES = 1e-6;

/** The grid covers only where listings can be, so a view of the world still gets fine cells. */
function gridOver(bounds: Bounds): Bounds {
  const { west, east } = crossesDateLine(bounds) ? IRELAND_BOUNDS : bounds;
  return {
    west: Math.max(west, IRELAND_BOUNDS.west),
    south: Math.max(bounds.south, IRELAND_BOUNDS.south),
    east: Math.min(east, IRELAND_BOUNDS.east),
    north: Math.min(bounds.north, IRELAND_BOUNDS.north),
  };
}

/** The far edge is moved out a hair, so that a listing right on it falls in the last cell. */
function cellAlong(column: Column, from: number, to: number): SQL {
  const farEdge = Math.max(from, to) + SMALLEST_SPAN_DEGREES;
  return sql`width_bucket(${column}, ${from}, ${farEdge}, ${CELLS_PER_SIDE})`;
}

export function countListings(db: Database, query: CountsQuery): Promise<CountCell[]> {
  const filters = mapFilters(query);
  const { west, south, east, north } = gridOver(query.bounds);
  return db
    .select({
      lat: avg(listings.lat).mapWith(Number),
      lng: avg(listings.lng).mapWith(Number),
      lost: sql`count(*) filter (where ${listings.type} = 'lost')`.mapWith(Number),
      found: sql`count(*) filter (where ${listings.type} = 'found')`.mapWith(Number),
    })
    .from(listings)
    .where(activeAndMatching(filters))
    .groupBy(cellAlong(listings.lat, south, north), cellAlong(listings.lng, west, east))
    .execute({ ...filters });
}

import {
  addDays,
  crossesDateLine,
  DAY_MS,
  KM_PER_DEGREE,
  MAP_MAX_AGE_DAYS,
  todayInIreland,
  toRadians,
  type Bounds,
  type CountsQuery,
  type County,
  type Cursor,
  type Day,
  type ListingType,
  type PetType,
  type Point,
  type SearchQuery,
} from '@lorg/contract';
import { gridSquaresOver } from '../db/tables/gridSquare.ts';

/** What a query asks of a listing. Each value is one SQL parameter, and a missing one asks nothing. */
export interface Filters extends Partial<Bounds> {
  /** Bounds across the date line hold every longitude but those between these two. */
  gapWest?: number;
  gapEast?: number;
  nearLat?: number;
  nearLng?: number;
  radiusKm?: number;
  /** The squares that cover the area, when it is quicker to look in each of them. */
  gridSquares?: number[];
  type?: ListingType;
  petType?: PetType;
  county?: County;
  postedFrom?: Date;
  eventFrom?: Day;
  eventTo?: Day;
  cursorCreatedAt?: Date;
  cursorId?: string;
}

const SMALL_VIEW_DEGREES = 0.6;

function inBounds(bounds: Bounds): Filters {
  const { west, south, east, north } = bounds;
  if (crossesDateLine(bounds)) return { south, north, gapWest: east, gapEast: west };
  const isSmall = Math.max(east - west, north - south) <= SMALL_VIEW_DEGREES;
  return isSmall ? { ...bounds, gridSquares: gridSquaresOver(bounds) } : bounds;
}

function afterCursor(cursor: Cursor | undefined): Filters {
  return { cursorCreatedAt: cursor?.createdAt, cursorId: cursor?.id };
}

/** The box around the circle is cheap to test, and spares most rows the trigonometry. */
export function withinRadius({ lat, lng }: Point, radiusKm: number): Filters & Bounds {
  const latReach = radiusKm / KM_PER_DEGREE;
  const latNearestPole = Math.min(Math.abs(lat) + latReach, 90);
  const lngReach = latReach / Math.cos(toRadians(latNearestPole));
  return {
    south: lat - latReach,
    north: lat + latReach,
    west: lng - lngReach,
    east: lng + lngReach,
    nearLat: lat,
    nearLng: lng,
    radiusKm,
  };
}

export function mapFilters({ bounds, type, petType, cursor }: CountsQuery): Filters {
  const postedFrom = new Date(Date.now() - MAP_MAX_AGE_DAYS * DAY_MS);
  return { type, petType, postedFrom, ...inBounds(bounds), ...afterCursor(cursor) };
}

export function searchFilters(query: SearchQuery): Filters {
  const { type, petType, county, near, radiusKm, withinDays, cursor } = query;
  const eventFrom = withinDays === undefined ? undefined : addDays(todayInIreland(), -withinDays);
  const nearby = near && radiusKm ? withinRadius(near, radiusKm) : undefined;
  const gridSquares = nearby && gridSquaresOver(nearby);
  return { type, petType, county, eventFrom, gridSquares, ...nearby, ...afterCursor(cursor) };
}

import {
  distanceKm,
  IRELAND_BOUNDS,
  isInside,
  type County,
  type Place,
  type Point,
} from '@lorg/contract';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { clamp, minBy } from 'es-toolkit';
import type { BBox, Feature, MultiPolygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { serverPath } from '../paths.ts';

/** The town and county of a pin, or null when it is not in Ireland. */
export type Geocoder = (pin: Point) => Place | null;

type CountyShape = Feature<MultiPolygon, { name: County }> & { bbox: BBox };

interface Town extends Point {
  name: string;
  population: number;
}

/** The boundaries omit small islands. The Blaskets lie 15 km outside them, and Scotland 20 km. */
const OFFSHORE_LIMIT_KM = 17;
const SMALLEST_POPULATION = 500;

function readData<Data>(fileName: string): Data {
  return JSON.parse(readFileSync(serverPath(`data/${fileName}`), 'utf8'));
}

function kmToBox([west, south, east, north]: BBox, pin: Point): number {
  return distanceKm(pin, { lat: clamp(pin.lat, south, north), lng: clamp(pin.lng, west, east) });
}

function countyOf(counties: CountyShape[], pin: Point): County | undefined {
  const position = [pin.lng, pin.lat];
  const holder = counties.find((county) => booleanPointInPolygon(position, county));
  if (holder) return holder.properties.name;

  // Measuring to a coastline is slow, so the boxes first rule out the distant counties.
  const coasts = counties
    .filter((county) => kmToBox(county.bbox, pin) <= OFFSHORE_LIMIT_KM)
    .map((county) => ({
      name: county.properties.name,
      km: pointToPolygonDistance(position, county),
    }))
    .filter(({ km }) => km <= OFFSHORE_LIMIT_KM);
  return minBy(coasts, ({ km }) => km)?.name;
}

/** A large town claims ground further out than a village does. */
function townOf(towns: Town[], pin: Point): string | undefined {
  const reach = ({ population }: Town) => Math.max(population, SMALLEST_POPULATION) ** 0.25;
  return minBy(towns, (town) => distanceKm(pin, town) / reach(town))?.name;
}

export function loadGeocoder(): Geocoder {
  const { features } = readData<{ features: CountyShape[] }>('counties.geojson');
  const counties = features.map((county) => ({ ...county, bbox: bbox(county) }));
  const towns = readData<Town[]>('towns.json');

  return (pin) => {
    if (!isInside(IRELAND_BOUNDS, pin)) return null;
    const county = countyOf(counties, pin);
    const town = townOf(towns, pin);
    return county && town ? { town, county } : null;
  };
}

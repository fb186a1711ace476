import { distanceKm, IRELAND_BOUNDS, isInside, type Place, type Point } from '@lorg/contract';

/** Short enough that no town here reaches Wales or Scotland. */
const REACH_KM = 60;

const TOWNS: (Place & Point)[] = [
  { town: 'Belfast', county: 'Antrim', lat: 54.597, lng: -5.925 },
  { town: 'Castlebar', county: 'Mayo', lat: 53.85, lng: -9.3 },
  { town: 'Cork', county: 'Cork', lat: 51.898, lng: -8.471 },
  { town: 'Dublin', county: 'Dublin', lat: 53.333, lng: -6.249 },
  { town: 'Letterkenny', county: 'Donegal', lat: 54.95, lng: -7.733 },
];

/** Stands in for the bundled boundaries and town list, with five towns. */
export function fakeGeocoder(pin: Point): Place | null {
  const nearby = TOWNS.find((town) => distanceKm(pin, town) <= REACH_KM);
  if (!nearby || !isInside(IRELAND_BOUNDS, pin)) return null;
  return { town: nearby.town, county: nearby.county };
}

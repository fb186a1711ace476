import { worldWidth } from '@/lib/mapGeometry';
import type { CountCell, ListingSummary } from '@lorg/contract';
import Supercluster, { type PointFeature } from 'supercluster';

/** One marker. Its counts take in its `listings`, and any that were counted but not loaded. */
export interface Group extends CountCell {
  listings: ListingSummary[];
}

/** The width of a default pin. Two that are closer than this would cover each other. */
const PIN_POINTS = 30;

function groupOfOne(listing: ListingSummary): Group {
  const isLost = listing.type === 'lost';
  return {
    lat: listing.lat,
    lng: listing.lng,
    lost: isLost ? 1 : 0,
    found: isLost ? 0 : 1,
    listings: [listing],
  };
}

function toFeature(group: Group): PointFeature<Group> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [group.lng, group.lat] },
    properties: group,
  };
}

function toGroup({ geometry, properties }: PointFeature<Group>): Group {
  const [lng = properties.lng, lat = properties.lat] = geometry.coordinates;
  return {
    lat,
    lng,
    lost: properties.lost,
    found: properties.found,
    listings: properties.listings,
  };
}

function absorb(group: Group, other: Group): void {
  group.lost += other.lost;
  group.found += other.found;
  group.listings = [...group.listings, ...other.listings];
}

function joinOverlapping(groups: Group[], zoom: number): Group[] {
  // Supercluster's zoom levels are whole numbers. One level, as wide as the world is now, is exact.
  const index = new Supercluster<Group, Group>({
    maxZoom: 0,
    extent: worldWidth(zoom),
    radius: PIN_POINTS,
    reduce: absorb,
  });
  const joined = index.load(groups.map(toFeature)).getClusters([-180, -90, 180, 90], 0);
  if (joined.length === groups.length) return groups;
  // A new bubble sits between its members, where it may cover another marker.
  return joinOverlapping(joined.map(toGroup), zoom);
}

/** The listing that a group's pin stands for, unless it is a bubble. */
export function soleListingOf({ lost, found, listings }: Group): ListingSummary | undefined {
  return lost + found === 1 ? listings[0] : undefined;
}

export function isFullyLoaded({ lost, found, listings }: Group): boolean {
  return listings.length === lost + found;
}

/** A bubble's key holds its counts, because Android does not always redraw one that changes. */
export function keyOf(group: Group): string {
  return soleListingOf(group)?.id ?? [group.lat, group.lng, group.lost, group.found].join();
}

/** Sorted by key, because the native maps do not cope with markers that change places. */
export function groupMarkers(
  listings: ListingSummary[],
  cells: CountCell[],
  zoom: number,
): Group[] {
  const separate = [
    ...listings.map(groupOfOne),
    ...cells.map((cell) => ({ ...cell, listings: [] })),
  ];
  return joinOverlapping(separate, zoom).sort((first, second) =>
    keyOf(first) < keyOf(second) ? -1 : 1,
  );
}

import { cameraAcross, type Camera } from '@/lib/mapGeometry';
import { distanceKm } from '@lorg/contract';
import { isFullyLoaded, type Group } from './groups';

const CLOSEST_ZOOM = 18;
const ZOOM_STEP = 2;
/** Pins this near their middle still cover each other at the closest zoom. */
const SAME_SPOT_KM = 0.01;

/** The view that pulls a bubble apart, or null when no zoom would. */
export function zoomIntoGroup(group: Group, zoom: number, width: number): Camera | null {
  const reachKm = Math.max(0, ...group.listings.map((listing) => distanceKm(group, listing)));
  const isOneSpot = isFullyLoaded(group) && reachKm < SAME_SPOT_KM;
  if (isOneSpot || Math.round(zoom) >= CLOSEST_ZOOM) return null;

  const fitted = cameraAcross(group, 4 * reachKm, width);
  // Listings that were only counted could be anywhere under the bubble, so it cannot be fitted.
  const wanted = isFullyLoaded(group) ? Math.max(fitted.zoom, zoom + 1) : zoom + ZOOM_STEP;
  return { centre: fitted.centre, zoom: Math.min(wanted, CLOSEST_ZOOM) };
}

import { KM_PER_DEGREE, toRadians, type Bounds, type Point } from '@lorg/contract';

export interface Camera {
  centre: Point;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

interface Size {
  width: number;
  height: number;
}

/** The width of the whole world at zoom 0. Each further level doubles it. */
const WORLD_POINTS = 256;
const FULL_TURN = 360;

export const IRELAND_CAMERA: Camera = { centre: { lat: 53.4, lng: -8 }, zoom: 6 };

export function worldWidth(zoom: number): number {
  return WORLD_POINTS * 2 ** zoom;
}

export function degreesAcross(zoom: number, width: number): number {
  return (FULL_TURN * width) / worldWidth(zoom);
}

export function zoomForDegrees(degrees: number, width: number): number {
  return Math.log2((FULL_TURN * width) / (WORLD_POINTS * degrees));
}

export function cameraAcross({ lat, lng }: Point, km: number, width: number): Camera {
  const degrees = km / (KM_PER_DEGREE * Math.cos(toRadians(lat)));
  return { centre: { lat, lng }, zoom: zoomForDegrees(degrees, width) };
}

function wrapLongitude(lng: number): number {
  return lng - FULL_TURN * Math.round(lng / FULL_TURN);
}

export function boundsAround(centre: Point, latSpan: number, lngSpan: number): Bounds {
  const showsEveryLongitude = lngSpan >= FULL_TURN;
  return {
    west: showsEveryLongitude ? -180 : wrapLongitude(centre.lng - lngSpan / 2),
    east: showsEveryLongitude ? 180 : wrapLongitude(centre.lng + lngSpan / 2),
    south: Math.max(centre.lat - latSpan / 2, -90),
    north: Math.min(centre.lat + latSpan / 2, 90),
  };
}

/** What a map of this size shows, without waiting for the map to report it. */
export function viewportOf({ centre, zoom }: Camera, { width, height }: Size): Viewport {
  const latSpan = degreesAcross(zoom, height) * Math.cos(toRadians(centre.lat));
  return { centre, zoom, bounds: boundsAround(centre, latSpan, degreesAcross(zoom, width)) };
}

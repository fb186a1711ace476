import {
  boundsAround,
  degreesAcross,
  zoomForDegrees,
  type Camera,
  type Viewport,
} from '@/lib/mapGeometry';
import { toRadians, type Point } from '@lorg/contract';
import type { LatLng, Region } from 'react-native-maps';

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

/** Apple Maps has no zoom levels, only regions. A square one is fitted to a phone by its width. */
export function toRegion({ centre, zoom }: Camera, width: number): Region {
  const longitudeDelta = degreesAcross(zoom, width);
  const latitudeDelta = longitudeDelta * Math.cos(toRadians(centre.lat));
  return { latitude: centre.lat, longitude: centre.lng, latitudeDelta, longitudeDelta };
}

export function toViewport(region: Region, width: number): Viewport {
  const centre = toPoint(region);
  // Android reports east less west, which is negative across the date line.
  const lngSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const bounds = boundsAround(centre, region.latitudeDelta, lngSpan);
  return { centre, bounds, zoom: zoomForDegrees(lngSpan, width) };
}

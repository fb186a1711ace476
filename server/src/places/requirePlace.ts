import { OUTSIDE_IRELAND_MESSAGE, type Place, type Point } from '@lorg/contract';
import { badField } from '../http/HttpError.ts';
import type { Geocoder } from './geocoder.ts';

export function requirePlace(geocoder: Geocoder, pin: Point): Place {
  const place = geocoder(pin);
  if (!place) throw badField('lat', OUTSIDE_IRELAND_MESSAGE);
  return place;
}

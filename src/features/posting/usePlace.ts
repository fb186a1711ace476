import { isAboutField, KEYS, useApi } from '@/api';
import { distanceKm, IRELAND_BOUNDS, isInside, type Place, type Point } from '@lorg/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { EditorForm } from './formValues';

const PLACE_FIELDS = ['town', 'county'] as const;
/** A shorter move only adjusts the pin, so the names that the poster chose still hold. */
const NEW_PLACE_KM = 2;

export interface PlaceControl {
  pin: Point | null;
  isAbroad: boolean;
  setPin: (pin: Point) => void;
  noteEdit: (field: keyof Place) => void;
}

/** Fills in the town and county for the pin, but never over what the poster has put there. */
export function usePlace({ control, getValues, setValue, clearErrors }: EditorForm): PlaceControl {
  const api = useApi();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const pin = lat === undefined || lng === undefined ? null : { lat, lng };
  const [edited] = useState(() => new Set(PLACE_FIELDS.filter((field) => getValues(field))));
  const isInBox = pin !== null && isInside(IRELAND_BOUNDS, pin);

  const { data: place, error } = useQuery({
    queryKey: [KEYS.place, pin],
    queryFn: isInBox ? ({ signal }) => api.place(pin, signal) : skipToken,
    staleTime: Infinity,
  });

  useEffect(() => {
    for (const field of PLACE_FIELDS) {
      if (place && !edited.has(field)) setValue(field, place[field], { shouldValidate: true });
    }
  }, [edited, place, setValue]);

  /** Blank until the lookup answers, so that a quick Save cannot keep the old place's names. */
  function forgetPlace(): void {
    edited.clear();
    for (const field of PLACE_FIELDS) setValue(field, '');
  }

  function setPin(moved: Point): void {
    if (pin && distanceKm(pin, moved) > NEW_PLACE_KM) forgetPlace();
    setValue('lat', moved.lat);
    setValue('lng', moved.lng);
    clearErrors(['lat', 'lng']);
  }

  const isAbroad = pin !== null && (!isInBox || isAboutField(error, 'lat'));
  return { pin, isAbroad, setPin, noteEdit: (field) => edited.add(field) };
}

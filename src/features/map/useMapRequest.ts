import type { MapRequest } from '@/api';
import type { Bounds } from '@lorg/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMapFilterStore } from './mapFilter';

export function useMapRequest(bounds: Bounds): MapRequest {
  const store = useMapFilterStore();
  const type = useStore(store, (filter) => filter.typeFilter);
  const petType = useStore(store, (filter) => filter.petType);
  return useMemo(() => ({ bounds, type, petType }), [bounds, type, petType]);
}

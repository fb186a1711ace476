import { basicFiltersSchema } from '@/api';
import { IRELAND_CAMERA } from '@/lib/mapGeometry';
import { createSavedStore, oncePerDevice } from '@/native';
import { z } from 'zod';

const schema = z.object({
  typeFilter: basicFiltersSchema.shape.type,
  petType: basicFiltersSchema.shape.petType,
  lastCentre: z.object({ lat: z.number(), lng: z.number() }),
  lastZoom: z.number(),
});

const initial: z.infer<typeof schema> = {
  typeFilter: 'both',
  petType: 'any',
  lastCentre: IRELAND_CAMERA.centre,
  lastZoom: IRELAND_CAMERA.zoom,
};

export const useMapFilterStore = oncePerDevice(({ preferences }) =>
  createSavedStore(preferences, { name: 'mapFilter', schema, initial }),
);

import { basicFiltersSchema } from '@/api';
import { createSavedStore, oncePerDevice } from '@/native';
import { z } from 'zod';

const schema = basicFiltersSchema.extend({
  words: z.string(),
  radiusKm: z.number().nullable(),
  withinDays: z.number().nullable(),
});

export type Criteria = z.infer<typeof schema>;

/** Only the server can apply these three, because a summary does not hold enough. */
export const NO_SERVER_CRITERIA = { words: '', radiusKm: null, withinDays: null };

export const NO_CRITERIA: Criteria = {
  type: 'both',
  petType: 'any',
  county: 'any',
  ...NO_SERVER_CRITERIA,
};

export function needsServer({ words, radiusKm, withinDays }: Criteria): boolean {
  return words.trim() !== '' || radiusKm !== null || withinDays !== null;
}

/** Equal criteria have equal names. */
export function nameOf({ type, petType, county, words, radiusKm, withinDays }: Criteria): string {
  return JSON.stringify([type, petType, county, words.trim(), radiusKm, withinDays]);
}

export const useCriteriaStore = oncePerDevice(({ preferences }) =>
  createSavedStore(preferences, { name: 'searchCriteria', schema, initial: NO_CRITERIA }),
);

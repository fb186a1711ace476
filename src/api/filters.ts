import {
  COUNTIES,
  LISTING_TYPES,
  PET_TYPES,
  type Bounds,
  type ListingSummary,
} from '@lorg/contract';
import { z } from 'zod';

/** The three filters that a summary is enough to check. */
export const basicFiltersSchema = z.object({
  type: z.enum([...LISTING_TYPES, 'both']),
  petType: z.enum(['any', ...PET_TYPES]),
  county: z.enum(['any', ...COUNTIES]),
});

export type BasicFilters = z.infer<typeof basicFiltersSchema>;
export type TypeFilter = BasicFilters['type'];
export type PetFilter = BasicFilters['petType'];

export interface MapRequest {
  bounds: Bounds;
  type: TypeFilter;
  petType: PetFilter;
}

export interface SearchRequest extends BasicFilters {
  q?: string;
  near?: string;
  radiusKm?: number;
  withinDays?: number;
}

export function passesFilters(
  listing: ListingSummary,
  { type = 'both', petType = 'any', county = 'any' }: Partial<BasicFilters>,
): boolean {
  return (
    (type === 'both' || listing.type === type) &&
    (petType === 'any' || listing.petType === petType) &&
    (county === 'any' || listing.county === county)
  );
}

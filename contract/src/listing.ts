import { z } from 'zod';
import { COUNTIES, type County } from './counties.ts';
import type { Point } from './geo.ts';

export const LISTING_TYPES = ['lost', 'found'] as const;
export const PET_TYPES = ['dog', 'cat', 'bird', 'rabbit', 'horse', 'other'] as const;
export const SEXES = ['male', 'female', 'unknown'] as const;
export const AGE_BANDS = ['young', 'adult', 'senior', 'unknown'] as const;
export const MICROCHIP_STATES = ['yes', 'no', 'unknown'] as const;
export const LISTING_STATUSES = ['active', 'reunited', 'removed'] as const;

export type ListingType = (typeof LISTING_TYPES)[number];
export type PetType = (typeof PET_TYPES)[number];
export type Sex = (typeof SEXES)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type MicrochipState = (typeof MICROCHIP_STATES)[number];
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const listingSummarySchema = z.object({
  id: z.string(),
  type: z.enum(LISTING_TYPES),
  petType: z.enum(PET_TYPES),
  petName: z.string().nullable(),
  breed: z.string().nullable(),
  colour: z.string(),
  town: z.string(),
  county: z.enum(COUNTIES),
  eventDate: z.iso.date(),
  thumbUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export type ListingSummary = z.infer<typeof listingSummarySchema>;

export interface Listing extends ListingSummary {
  sex: Sex;
  ageBand: AgeBand;
  microchipped: MicrochipState;
  description: string;
  photoKey: string | null;
  photoUrl: string | null;
  contactName: string;
  contactPhone: string | null;
  status: ListingStatus;
  createdAt: string;
  updatedAt: string;
  webUrl: string;
}

/** A whole listing, or only its summary while the rest is loading or out of reach. */
export type KnownListing = ListingSummary & Partial<Listing>;

export interface ListingPage {
  listings: ListingSummary[];
  nextCursor: string | null;
}

/** How many listings share one part of the map, placed at their mean position. */
export interface CountCell extends Point {
  lost: number;
  found: number;
}

export interface Match {
  listing: ListingSummary;
  distanceKm: number;
  /** The found date less the lost date. */
  daysApart: number;
  sharedWords: string[];
}

export interface Place {
  town: string;
  county: County;
}

export interface UploadedPhoto {
  photoKey: string;
  photoUrl: string;
  thumbUrl: string;
}

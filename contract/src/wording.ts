import { formatDay } from './dates.ts';
import type { Listing, ListingSummary, PetType, Place } from './listing.ts';

export interface Fact {
  label: string;
  value: string;
}

const NOT_GIVEN = 'Not given';

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function countOf(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

/** "Lost other" is not English, so that pet type reads as "pet" in a sentence. */
export function petNoun(petType: PetType): string {
  return petType === 'other' ? 'pet' : petType;
}

export function describePlace({ town, county }: Place): string {
  return `${town}, ${county}`;
}

/** For example, "Lost dog in Midleton, Cork". */
export function headlineOf(listing: ListingSummary): string {
  return `${capitalise(listing.type)} ${petNoun(listing.petType)} in ${describePlace(listing)}`;
}

/** The details that the Pet tab and the web page both list. */
export function factsOf(listing: Listing): Fact[] {
  return [
    { label: 'Pet type', value: capitalise(listing.petType) },
    { label: 'Name', value: listing.petName ?? NOT_GIVEN },
    { label: 'Breed', value: listing.breed ?? NOT_GIVEN },
    { label: 'Colour', value: capitalise(listing.colour) },
    { label: 'Sex', value: capitalise(listing.sex) },
    { label: 'Age', value: capitalise(listing.ageBand) },
    { label: 'Microchipped', value: capitalise(listing.microchipped) },
    { label: `Date ${listing.type}`, value: formatDay(listing.eventDate) },
    { label: 'Town', value: listing.town },
    { label: 'County', value: listing.county },
    { label: 'Status', value: capitalise(listing.status) },
  ];
}

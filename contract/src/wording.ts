import { formatDay } from './dates.ts';
import type { KnownListing, ListingSummary, PetType, Place } from './listing.ts';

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

/** The details that the Pet tab and the web page both list. A summary gives those that it knows. */
export function factsOf(listing: KnownListing): Fact[] {
  const values = {
    'Pet type': listing.petType,
    Name: listing.petName ?? NOT_GIVEN,
    Breed: listing.breed ?? NOT_GIVEN,
    Colour: listing.colour,
    Sex: listing.sex,
    Age: listing.ageBand,
    Microchipped: listing.microchipped,
    [`Date ${listing.type}`]: formatDay(listing.eventDate),
    Town: listing.town,
    County: listing.county,
    Status: listing.status,
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value ? [{ label, value: capitalise(value) }] : [],
  );
}

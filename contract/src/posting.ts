import { z } from 'zod';
import { COUNTIES } from './counties.ts';
import { addDays, todayInIreland, type Day } from './dates.ts';
import {
  blankAsNull,
  jsonBody,
  optionalLine,
  paragraphs,
  requiredLine,
  uuidField,
} from './fields.ts';
import { IRELAND_BOUNDS, OUTSIDE_IRELAND_MESSAGE } from './geo.ts';
import { DESCRIPTION_LENGTH, EVENT_MAX_AGE_DAYS } from './limits.ts';
import { AGE_BANDS, LISTING_TYPES, MICROCHIP_STATES, PET_TYPES, SEXES } from './listing.ts';
import { normalisePhone } from './phone.ts';

const phoneField = z
  .string()
  .transform(normalisePhone)
  .pipe(z.string('Enter the full number, like 087 123 4567'));

export function earliestEventDate(): Day {
  return addDays(todayInIreland(), -EVENT_MAX_AGE_DAYS);
}

function eventDateField(savedDate?: Day) {
  return z.iso
    .date('Enter the date as YYYY-MM-DD')
    .refine((date) => date <= todayInIreland(), 'The date cannot be in the future')
    .refine(
      (date) => date >= earliestEventDate() || date === savedDate,
      `The date cannot be more than ${EVENT_MAX_AGE_DAYS} days ago`,
    );
}

function coordinateField(min: number, max: number) {
  return z
    .number('Set the location')
    .min(min, OUTSIDE_IRELAND_MESSAGE)
    .max(max, OUTSIDE_IRELAND_MESSAGE);
}

/** The listing form's fields. An edit passes `savedDate`, which stays valid however old it is. */
export function listingFieldsSchema(savedDate?: Day) {
  return jsonBody({
    type: z.enum(LISTING_TYPES, 'Choose lost or found'),
    petType: z.enum(PET_TYPES, 'Choose the pet type'),
    petName: optionalLine('name'),
    breed: optionalLine('breed'),
    colour: requiredLine('colour'),
    sex: z.enum(SEXES, 'Choose male, female or unknown'),
    ageBand: z.enum(AGE_BANDS, 'Choose young, adult, senior or unknown'),
    microchipped: z.enum(MICROCHIP_STATES, 'Choose yes, no or unknown'),
    description: paragraphs('description', DESCRIPTION_LENGTH),
    eventDate: eventDateField(savedDate),
    lat: coordinateField(IRELAND_BOUNDS.south, IRELAND_BOUNDS.north),
    lng: coordinateField(IRELAND_BOUNDS.west, IRELAND_BOUNDS.east),
    town: requiredLine('town'),
    county: z.enum(COUNTIES, 'Choose one of the 32 counties'),
    contactName: requiredLine('contact name'),
    contactPhone: blankAsNull(phoneField),
    photoKey: blankAsNull(uuidField('photoKey')),
  });
}

export function listingChangesSchema(savedDate: Day) {
  return listingFieldsSchema(savedDate)
    .extend({ status: z.literal('reunited', 'status can only be set to reunited') })
    .partial();
}

/** The app names each thing that it sends, so that a repeat of the request makes nothing new. */
export const chosenIdSchema = jsonBody({ id: uuidField('id').nullish() });

export type ListingFields = z.output<ReturnType<typeof listingFieldsSchema>>;
export type ListingChanges = z.output<ReturnType<typeof listingChangesSchema>>;

import {
  AGE_BANDS,
  COUNTIES,
  DESCRIPTION_LENGTH,
  IRELAND_BOUNDS,
  LISTING_STATUSES,
  LISTING_TYPES,
  MICROCHIP_STATES,
  PET_TYPES,
  SEXES,
} from '@lorg/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  customType,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { hasLength, inRange, instant } from './columns.ts';
import { posters } from './posters.ts';
import { searchIndexes } from './searchIndexes.ts';
import { summaryFields } from './summaryFields.ts';

export const listingType = pgEnum('listing_type', LISTING_TYPES);
export const petType = pgEnum('pet_type', PET_TYPES);
export const sex = pgEnum('sex', SEXES);
export const ageBand = pgEnum('age_band', AGE_BANDS);
export const microchipState = pgEnum('microchip_state', MICROCHIP_STATES);
export const county = pgEnum('county', COUNTIES);
export const listingStatus = pgEnum('listing_status', LISTING_STATUSES);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: listingType().notNull(),
    petType: petType().notNull(),
    petName: text(),
    breed: text(),
    colour: text().notNull(),
    sex: sex().notNull().default('unknown'),
    ageBand: ageBand().notNull().default('unknown'),
    microchipped: microchipState().notNull().default('unknown'),
    description: text().notNull(),
    eventDate: date({ mode: 'string' }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    town: text().notNull(),
    county: county().notNull(),
    photoKey: text(),
    contactName: text().notNull(),
    contactPhone: text(),
    ownerId: uuid()
      .notNull()
      .references(() => posters.id),
    status: listingStatus().notNull().default('active'),
    createdAt: instant().defaultNow(),
    updatedAt: instant().defaultNow(),
    // The database keeps these two, so they also follow what the operator writes in SQL.
    summaryFields: text().generatedAlwaysAs(summaryFields),
    searchWords: tsvector().generatedAlwaysAs(
      sql`listing_words(type, pet_name, breed, colour, pet_type, town, county, description)`,
    ),
  },
  (table) => [
    ...searchIndexes(table),
    index('listings_owner').on(table.ownerId),
    uniqueIndex('listings_photo').on(table.photoKey),
    check(
      'listings_lat_in_ireland',
      inRange(table.lat, IRELAND_BOUNDS.south, IRELAND_BOUNDS.north),
    ),
    check('listings_lng_in_ireland', inRange(table.lng, IRELAND_BOUNDS.west, IRELAND_BOUNDS.east)),
    check('listings_description_length', hasLength(table.description, DESCRIPTION_LENGTH)),
    check('listings_colour_length', hasLength(table.colour)),
    check('listings_town_length', hasLength(table.town)),
    check('listings_contact_name_length', hasLength(table.contactName)),
    check('listings_phone_e164', sql`${table.contactPhone} ~ '^[+][1-9][0-9]{5,14}$'`),
  ],
);

export type ListingRow = typeof listings.$inferSelect;

/** Outlives each listing, so that nobody can post under a link that people have already shared. */
export const usedListingIds = pgTable('used_listing_ids', { id: uuid().primaryKey() });

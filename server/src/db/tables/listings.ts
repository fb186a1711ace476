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
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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
import { gridSquare } from './gridSquare.ts';
import { posters } from './posters.ts';
import { summaryFields } from './summaryFields.ts';

export const listingType = pgEnum('listing_type', LISTING_TYPES);
export const petType = pgEnum('pet_type', PET_TYPES);
export const sex = pgEnum('sex', SEXES);
export const ageBand = pgEnum('age_band', AGE_BANDS);
export const microchipState = pgEnum('microchip_state', MICROCHIP_STATES);
export const county = pgEnum('county', COUNTIES);
export const listingStatus = pgEnum('listing_status', LISTING_STATUSES);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A literal: with a parameter, a prepared statement could not use the partial indexes. */
export const isActive = sql`status = 'active'`;

/** True of every active row, but it keeps the map from choosing an index that must then be sorted. */
function onlyForQueriesOn(value: SQLWrapper): SQL {
  return sql`${isActive} and ${value} is not null`;
}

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
    // The columns after the sort order let a scan filter rows without visiting the table.
    index('listings_newest')
      .on(table.createdAt, table.id, table.lat, table.lng, table.type, table.petType, table.county)
      .where(isActive),
    index('listings_newest_in_county')
      .on(table.county, table.createdAt, table.id, table.petType, table.type)
      .where(isActive),
    index('listings_near')
      .on(
        gridSquare,
        table.createdAt,
        table.id,
        table.lat,
        table.lng,
        table.type,
        table.petType,
        table.county,
      )
      .where(onlyForQueriesOn(gridSquare)),
    index('listings_matches')
      .on(table.petType, table.type, table.eventDate, table.lat, table.lng, table.id)
      .where(onlyForQueriesOn(table.eventDate)),
    index('listings_words').using('gin', table.searchWords).where(isActive),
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

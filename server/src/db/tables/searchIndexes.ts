import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, type ExtraConfigColumn, type IndexBuilder } from 'drizzle-orm/pg-core';
import { gridSquare } from './gridSquare.ts';

type SearchedColumns = Record<
  'createdAt' | 'id' | 'lat' | 'lng' | 'county' | 'type' | 'petType' | 'eventDate' | 'searchWords',
  ExtraConfigColumn
>;

/** A literal: with a parameter, a prepared statement could not use the partial indexes. */
export const isActive = sql`status = 'active'`;

/** True of every active row, but it keeps the map from choosing an index that must then be sorted. */
function onlyForQueriesOn(value: SQLWrapper): SQL {
  return sql`${isActive} and ${value} is not null`;
}

/** Pet type and county each lead an index, so that a rare pet or a small county costs no long scan. */
export function searchIndexes(columns: SearchedColumns): IndexBuilder[] {
  const { createdAt, id, lat, lng, county, type, petType, eventDate, searchWords } = columns;
  // The columns after the sort order let a scan filter rows without visiting the table.
  const newest = [createdAt, id, lat, lng, type, eventDate] as const;
  const bySquare = onlyForQueriesOn(gridSquare);

  return [
    index('listings_newest')
      .on(...newest, petType, county)
      .where(isActive),
    index('listings_newest_of_pet')
      .on(petType, ...newest)
      .where(isActive),
    index('listings_newest_in_county')
      .on(county, ...newest, petType)
      .where(isActive),
    index('listings_near')
      .on(gridSquare, ...newest, petType)
      .where(bySquare),
    index('listings_near_of_pet')
      .on(petType, gridSquare, ...newest)
      .where(bySquare),
    index('listings_near_in_county')
      .on(county, gridSquare, ...newest, petType)
      .where(bySquare),
    index('listings_matches')
      .on(petType, type, eventDate, lat, lng, id)
      .where(onlyForQueriesOn(eventDate)),
    index('listings_words').using('gin', searchWords).where(isActive),
  ];
}

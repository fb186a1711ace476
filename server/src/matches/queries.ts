import { addDays, type ListingSummary, type Match } from '@lorg/contract';
import { inArray } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { listings, type ListingRow } from '../db/tables/listings.ts';
import { summaryJson } from '../listings/summary.ts';
import { activeAndMatching, kmFromNear } from '../search/conditions.ts';
import { withinRadius, type Filters } from '../search/filters.ts';
import { compare } from './rank.ts';

const RADIUS_KM = 30;
/** A pet is sometimes found before its owner knows that it is missing. */
const FOUND_DAYS_BEFORE = 3;
const FOUND_DAYS_AFTER = 180;
const NEAREST_RANKED = 300;
const MOST_MATCHES = 10;

function oppositeOf({ type, eventDate }: ListingRow): Filters {
  const [daysBack, daysOn] =
    type === 'lost' ? [FOUND_DAYS_BEFORE, FOUND_DAYS_AFTER] : [FOUND_DAYS_AFTER, FOUND_DAYS_BEFORE];
  return {
    type: type === 'lost' ? 'found' : 'lost',
    eventFrom: addDays(eventDate, -daysBack),
    eventTo: addDays(eventDate, daysOn),
  };
}

export async function findMatches(
  db: Database,
  ours: ListingRow,
  publicUrl: string,
): Promise<Match[]> {
  const filters = { petType: ours.petType, ...oppositeOf(ours), ...withinRadius(ours, RADIUS_KM) };
  const nearest = db
    .select({ id: listings.id })
    .from(listings)
    .where(activeAndMatching(filters))
    .orderBy(kmFromNear, listings.id)
    .limit(NEAREST_RANKED);
  const candidates = await db
    .select({
      listing: summaryJson(publicUrl).mapWith((json): ListingSummary => JSON.parse(json)),
      sex: listings.sex,
    })
    .from(listings)
    .where(inArray(listings.id, nearest))
    .execute(filters);

  return candidates
    .map(({ listing, sex }) => ({ listing, ...compare(ours, { ...listing, sex }) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MOST_MATCHES)
    .map(({ score, ...match }) => match);
}

import { SEARCH_PAGE_SIZE, type SearchQuery } from '@lorg/contract';
import { and, desc, gte, min, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import type { Services } from '../services.ts';
import { activeAndMatching } from './conditions.ts';
import { searchFilters, type Filters } from './filters.ts';
import { pageQuery, runPageQuery, type Page } from './pageQuery.ts';
import { hasEveryWord } from './words.ts';

const NEWEST_TRIED_FIRST = 5000;

/** The same order as ever, spelt so that no index has it. PostgreSQL then finds first and sorts after. */
const SORTED_AFTER = sql`created_at desc nulls last, id desc`;

function isAmongNewest(db: Database, { cursorCreatedAt, cursorId }: Filters): SQL {
  const newest = db
    .select({ createdAt: listings.createdAt })
    .from(listings)
    .where(activeAndMatching({ cursorCreatedAt, cursorId }))
    .orderBy(desc(listings.createdAt))
    .limit(NEWEST_TRIED_FIRST)
    .as('newest');
  return gte(listings.createdAt, db.select({ oldest: min(newest.createdAt) }).from(newest));
}

/**
 * Common words fill a page from the newest listings. Rare ones, or common ones that never meet,
 * would mean reading the whole table that way, so they are looked up in the word index.
 */
export async function searchByWords({ db, config }: Services, query: SearchQuery): Promise<Page> {
  const filters = searchFilters(query);
  const isWanted = and(activeAndMatching(filters), hasEveryWord(query.q ?? ''));

  function read(condition: SQL | undefined, order?: SQL): Promise<Page> {
    const shape = { condition, size: SEARCH_PAGE_SIZE, order };
    return runPageQuery(pageQuery(db, config.PUBLIC_URL, shape), filters);
  }

  const fromNewest = await read(and(isWanted, isAmongNewest(db, filters)));
  return fromNewest.hasMore ? fromNewest : read(isWanted, SORTED_AFTER);
}

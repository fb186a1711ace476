import { encodeCursor } from '@lorg/contract';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { summaryJson } from '../listings/summary.ts';
import { activeAndMatching, conditionNames } from './conditions.ts';
import type { Filters } from './filters.ts';

/** Reads one page, newest first, as the JSON text of the contract's `ListingPage`. */
export type PageReader = (filters: Filters, size: number, words?: SQL) => Promise<string>;

type PageQuery = ReturnType<typeof pageQuery>;
type PageStatement = ReturnType<PageQuery['prepare']>;

/** Asks for one row beyond the page, which tells whether another page follows. */
function pageQuery(db: Database, publicUrl: string, condition: SQL | undefined) {
  const size = sql.placeholder('size');
  const found = db
    .select({
      id: listings.id,
      createdAt: listings.createdAt,
      summary: summaryJson(publicUrl).as('summary'),
    })
    .from(listings)
    .where(condition)
    .orderBy(desc(listings.createdAt), desc(listings.id))
    .limit(sql.placeholder('rowLimit'))
    .as('found');

  return db
    .select({
      summaries: sql<string | null>`array_to_json((array_agg(${found.summary}))[1:${size}])::text`,
      hasMore: sql<boolean>`count(*) > ${size}`,
      lastId: sql<string>`(array_agg(${found.id}))[${size}]`,
      lastCreatedAt: sql`(array_agg(${found.createdAt}))[${size}]`.mapWith(listings.createdAt),
    })
    .from(found);
}

/** The summaries pass through as text: parsing them only to write them again halves throughput. */
function toPageJson([page]: Awaited<PageQuery>): string {
  const nextCursor = page?.hasMore
    ? encodeCursor({ createdAt: page.lastCreatedAt, id: page.lastId })
    : null;
  return `{"listings":${page?.summaries ?? '[]'},"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export function createPageReader(db: Database, publicUrl: string): PageReader {
  const statements = new Map<string, PageStatement>();

  /** Each combination of filters is built and prepared once. */
  function preparedFor(filters: Filters): PageStatement {
    const combination = conditionNames(filters).join();
    const statement =
      statements.get(combination) ??
      pageQuery(db, publicUrl, activeAndMatching(filters)).prepare(randomUUID());
    statements.set(combination, statement);
    return statement;
  }

  return async function readPage(filters, size, words) {
    // Words are planned afresh each time, because the best plan depends on how common they are.
    const statement = words
      ? pageQuery(db, publicUrl, and(activeAndMatching(filters), words))
      : preparedFor(filters);
    return toPageJson(await statement.execute({ ...filters, size, rowLimit: size + 1 }));
  };
}

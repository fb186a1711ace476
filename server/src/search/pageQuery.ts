import { encodeCursor } from '@lorg/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { onlyRow } from '../db/onlyRow.ts';
import type { PagesDatabase } from '../db/pagesConnection.ts';
import { listings } from '../db/tables/listings.ts';
import { summaryJson } from '../listings/summary.ts';
import type { Filters } from './filters.ts';

interface PageShape {
  condition: SQL | undefined;
  size: number;
  order?: SQL;
}

export interface Page {
  /** The contract's `ListingPage`, as the text that PostgreSQL wrote. */
  json: string;
  hasMore: boolean;
}

export const NEWEST_FIRST = sql`created_at desc, id desc`;

/** One row that holds a page. It reads one listing more, which tells whether another page follows. */
export function pageQuery(
  db: Database | PagesDatabase,
  publicUrl: string,
  { condition, size, order = NEWEST_FIRST }: PageShape,
) {
  // Written in, because a plan that is made once cannot see a limit that comes as a parameter.
  const last = sql`${size}`.inlineParams();

  const found = sql`select * from ${listings} where ${condition} order by ${order} limit ${last} + 1`;
  const summary = summaryJson(publicUrl);

  return db
    .select({
      summaries: sql<string | null>`string_agg(${summary}, ',') filter (where place <= ${last})`,
      hasMore: sql<boolean>`count(*) > ${last}`,
      lastId: sql<string>`min(id::text) filter (where place = ${last})`,
      lastCreatedAt: sql`min(created_at) filter (where place = ${last})`.mapWith(
        listings.createdAt,
      ),
    })
    .from(sql`(select *, row_number() over () as place from (${found}) as found) as ${listings}`);
}

export async function runPageQuery(
  query: Pick<ReturnType<typeof pageQuery>, 'execute'>,
  filters: Filters,
): Promise<Page> {
  const { summaries, hasMore, lastId, lastCreatedAt } = onlyRow(
    await query.execute({ ...filters }),
  );
  const cursor = hasMore ? encodeCursor({ createdAt: lastCreatedAt, id: lastId }) : null;
  return {
    json: `{"listings":[${summaries ?? ''}],"nextCursor":${JSON.stringify(cursor)}}`,
    hasMore,
  };
}

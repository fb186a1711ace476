import { sql, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { gridSquare } from '../db/tables/gridSquare.ts';
import { listings } from '../db/tables/listings.ts';
import type { Services } from '../services.ts';
import { activeAndMatching, conditionNames } from './conditions.ts';
import type { Filters } from './filters.ts';
import { NEWEST_FIRST, pageQuery, runPageQuery, type Page } from './pageQuery.ts';

type PageReader = (filters: Filters, size?: number) => Promise<Page>;

/** Takes the newest from each square, so a quiet place costs no walk through the whole country. */
function isAmongNewestOfSquares(filters: Filters, count: number): SQL {
  const newest = sql`order by ${NEWEST_FIRST} limit ${count}`.inlineParams();
  return sql`id in (
    select id from unnest(${sql.placeholder('gridSquares')}::float8[]) as square, lateral (
      select id, created_at from ${listings}
      where ${gridSquare} = square and ${activeAndMatching(filters)} ${newest}
    ) as in_square ${newest}
  )`;
}

/** For pages of the usual size, each combination of filters is built and prepared only once. */
export function createPageReader({ pagesDb, config }: Services, usualSize: number): PageReader {
  function build(filters: Filters, size: number): ReturnType<typeof pageQuery> {
    const condition = filters.gridSquares
      ? isAmongNewestOfSquares(filters, size + 1)
      : activeAndMatching(filters);
    return pageQuery(pagesDb, config.PUBLIC_URL, { condition, size });
  }

  const prepare = memoize((filters: Filters) => build(filters, usualSize).prepare(randomUUID()), {
    getCacheKey: (filters) => [conditionNames(filters), Boolean(filters.gridSquares)].join(),
  });

  return (filters, size = usualSize) =>
    runPageQuery(size === usualSize ? prepare(filters) : build(filters, size), filters);
}

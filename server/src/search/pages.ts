import { memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Services } from '../services.ts';
import { activeAndMatching, conditionNames } from './conditions.ts';
import type { Filters } from './filters.ts';
import { pageQuery, runPageQuery, type Page } from './pageQuery.ts';

type PageReader = (filters: Filters, size?: number) => Promise<Page>;

/** For pages of the usual size, each combination of filters is built and prepared only once. */
export function createPageReader(services: Services, usualSize: number): PageReader {
  const build = (filters: Filters, size: number) =>
    pageQuery(services, { condition: activeAndMatching(filters), size });

  const prepare = memoize((filters: Filters) => build(filters, usualSize).prepare(randomUUID()), {
    getCacheKey: (filters) => conditionNames(filters).join(),
  });

  return (filters, size = usualSize) =>
    runPageQuery(size === usualSize ? prepare(filters) : build(filters, size), filters);
}

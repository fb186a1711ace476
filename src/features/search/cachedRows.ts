import { allSeen, passesFilters, type Seen } from '@/api';
import type { ListingSummary } from '@lorg/contract';
import { nameOf, needsServer, type Criteria } from './criteria';

/** What the cache can honestly show for these criteria. */
export function cachedRows(seen: Seen, criteria: Criteria): ListingSummary[] {
  const rows = allSeen(seen).filter((listing) => passesFilters(listing, criteria));
  if (!needsServer(criteria)) return rows;

  const answerIds = seen.lastSearch?.name === nameOf(criteria) ? seen.lastSearch.ids : [];
  return rows.filter(({ id }) => answerIds.includes(id));
}

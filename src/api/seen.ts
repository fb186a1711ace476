import { listingSummarySchema, type ListingSummary } from '@lorg/contract';
import { z } from 'zod';

const MOST_SUMMARIES = 50;

/** What the app shows offline: the last summaries seen, latest first. */
export const seenSchema = z.object({
  searched: z.array(listingSummarySchema),
  mapped: z.array(listingSummarySchema),
  /** Which rows answered the latest search, so that they can answer it, and only it, again. */
  lastSearch: z.object({ name: z.string(), ids: z.array(z.string()) }).nullable(),
});

export type Seen = z.infer<typeof seenSchema>;

export const NOTHING_SEEN: Seen = { searched: [], mapped: [], lastSearch: null };

export function without(listings: ListingSummary[], others: { id: string }[]): ListingSummary[] {
  const ids = new Set(others.map(({ id }) => id));
  return listings.filter(({ id }) => !ids.has(id));
}

/** The map gets only the room that search leaves, so panning never evicts a search result. */
function withinLimit(seen: Seen): Seen {
  const searched = seen.searched.slice(0, MOST_SUMMARIES);
  const mapped = without(seen.mapped, searched).slice(0, MOST_SUMMARIES - searched.length);
  return { ...seen, searched, mapped };
}

export function addSearched(seen: Seen, name: string, rows: ListingSummary[]): Seen {
  const latest = rows.slice(-MOST_SUMMARIES);
  const searched = [...latest, ...without(seen.searched, latest)];
  return withinLimit({ ...seen, searched, lastSearch: { name, ids: latest.map(({ id }) => id) } });
}

export function addMapped(seen: Seen, listings: ListingSummary[]): Seen {
  const freshCopyOf = (old: ListingSummary) => listings.find(({ id }) => id === old.id) ?? old;
  const mapped = [...listings, ...without(seen.mapped, listings)];
  return withinLimit({ ...seen, searched: seen.searched.map(freshCopyOf), mapped });
}

/** A poster's own listing is kept as a search result is, so that it always finds room. */
export function addOwn(seen: Seen, listing: ListingSummary): Seen {
  return withinLimit({ ...seen, searched: [listing, ...without(seen.searched, [listing])] });
}

export function forget(seen: Seen, id: string): Seen {
  return {
    ...seen,
    searched: without(seen.searched, [{ id }]),
    mapped: without(seen.mapped, [{ id }]),
  };
}

export function allSeen({ searched, mapped }: Seen): ListingSummary[] {
  return [...searched, ...mapped];
}

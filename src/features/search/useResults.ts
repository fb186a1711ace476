import {
  addSearched,
  KEYS,
  updateSeen,
  useApi,
  useIsOnline,
  useSeen,
  type SearchRequest,
} from '@/api';
import { pagingOf, type Paging } from '@/features/listings';
import type { ListingPage, ListingSummary, Point } from '@lorg/contract';
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cachedRows } from './cachedRows';
import { nameOf, type Criteria } from './criteria';
import { useSearchCentre } from './useSearchCentre';

/** A refresh reloads every page that is open, so a short trip to another app does not cause one. */
const FRESH_FOR_MS = 60_000;

export interface Results {
  rows: ListingSummary[];
  /** Missing until the server has answered this search. */
  paging: Paging | undefined;
  isOffline: boolean;
  lacksPosition: boolean;
  refresh: () => Promise<unknown>;
}

function toRequest(
  { words, radiusKm, withinDays, ...basic }: Criteria,
  centre: Point | null,
): SearchRequest {
  return {
    ...basic,
    q: words.trim() || undefined,
    near: centre ? `${centre.lat},${centre.lng}` : undefined,
    radiusKm: radiusKm ?? undefined,
    withinDays: withinDays ?? undefined,
  };
}

function toRows({ pages }: InfiniteData<ListingPage>): ListingSummary[] {
  return pages.flatMap((page) => page.listings);
}

function firstPageOf(data?: InfiniteData<ListingPage>): InfiniteData<ListingPage> | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function useResults(criteria: Criteria): Results {
  const api = useApi();
  const queryClient = useQueryClient();
  const seen = useSeen();
  const isOnline = useIsOnline();
  const centre = useSearchCentre(criteria.radiusKm !== null);
  const lacksPosition = criteria.radiusKm !== null && !centre;
  const request = toRequest(criteria, centre);
  const queryKey = [KEYS.search, request];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => api.search({ ...request, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: toRows,
    enabled: !lacksPosition,
    refetchOnWindowFocus: ({ state }) => Date.now() - state.dataUpdatedAt > FRESH_FOR_MS,
  });

  const name = nameOf(criteria);
  const loaded = query.data;
  useEffect(() => {
    if (loaded) updateSeen(queryClient, (before) => addSearched(before, name, loaded));
  }, [loaded, name, queryClient]);

  async function refresh(): Promise<void> {
    if (lacksPosition || !isOnline) return;
    queryClient.setQueryData(queryKey, firstPageOf);
    await query.refetch();
  }

  // `isError` clears while a first page is tried again, and the cached rows must stay through that.
  const hasFailed = loaded ? query.isRefetchError : query.errorUpdateCount > 0;
  const isOffline = !isOnline || hasFailed;
  const rows = loaded ?? (isOffline ? cachedRows(seen, criteria) : []);
  return { rows, paging: loaded && pagingOf(query), isOffline, lacksPosition, refresh };
}

import {
  addMapped,
  allSeen,
  KEYS,
  passesFilters,
  updateSeen,
  useApi,
  useIsOnline,
  useSeen,
  without,
  type MapRequest,
  type PublicApi,
} from '@/api';
import type { CountCell, ListingPage, ListingSummary } from '@lorg/contract';
import { queryOptions, skipToken, useQuery, type QueryStatus } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

interface MapReply extends ListingPage {
  cells: CountCell[];
}

export interface MapContents {
  listings: ListingSummary[];
  /** The listings in view beyond the 200 newest. */
  cells: CountCell[];
  /** The server's first page for this very request, once it has come. */
  page: ListingPage | undefined;
  isOffline: boolean;
  reload: () => void;
}

async function loadMap(
  api: PublicApi,
  request: MapRequest,
  signal: AbortSignal,
): Promise<MapReply> {
  const page = await api.mapPage(request, signal);
  if (!page.nextCursor) return { ...page, cells: [] };
  const { cells } = await api.counts({ ...request, cursor: page.nextCursor }, signal);
  return { ...page, cells };
}

function mapQuery(api: PublicApi, request: MapRequest | null) {
  return queryOptions({
    queryKey: [KEYS.map, request],
    queryFn: !request
      ? skipToken
      : async ({ signal, client }) => {
          const reply = await loadMap(api, request, signal);
          updateSeen(client, (seen) => addMapped(seen, reply.listings));
          return reply;
        },
  });
}

/** A count can be split by listing type at once. One made for another pet type is of no use. */
function cellsFor(
  request: MapRequest,
  countedFor: MapRequest | null,
  cells: CountCell[],
): CountCell[] {
  if (request.petType !== countedFor?.petType) return [];
  return cells
    .map((cell) => ({
      ...cell,
      lost: request.type === 'found' ? 0 : cell.lost,
      found: request.type === 'lost' ? 0 : cell.found,
    }))
    .filter(({ lost, found }) => lost + found > 0);
}

/** Each new attempt starts as pending, and the cached pins must stay through it. */
function useFailedSinceLastSuccess(status: QueryStatus): boolean {
  const [lastOutcome, setLastOutcome] = useState(status);
  if (status !== 'pending' && status !== lastOutcome) setLastOutcome(status);
  return lastOutcome === 'error';
}

/** The last reply stays on show, under the new filters, until `request` has one of its own. */
export function useMapContents(request: MapRequest): MapContents {
  const api = useApi();
  const seen = useSeen();
  const isShowing = useIsFocused();
  const {
    data: page,
    status,
    refetch,
  } = useQuery({ ...mapQuery(api, request), enabled: isShowing });
  const hasFailed = useFailedSinceLastSuccess(status);
  const isOffline = !useIsOnline() || hasFailed;

  const [lastAnswered, setLastAnswered] = useState<MapRequest | null>(null);
  if (page && lastAnswered !== request) setLastAnswered(request);
  const { data: reply } = useQuery({ ...mapQuery(api, lastAnswered), enabled: false });

  const listings = useMemo(() => {
    const loaded = reply?.listings ?? [];
    const cached = isOffline ? without(allSeen(seen), loaded) : [];
    return [...loaded, ...cached].filter((listing) => passesFilters(listing, request));
  }, [reply, isOffline, seen, request]);

  const cells = useMemo(
    () => cellsFor(request, lastAnswered, reply?.cells ?? []),
    [request, lastAnswered, reply],
  );

  return { listings, cells, page, isOffline, reload: refetch };
}

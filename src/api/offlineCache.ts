import type { TextStore } from '@/native';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { KEYS } from './keys';
import { NOTHING_SEEN, seenSchema, type Seen } from './seen';

const SAVE_DELAY_MS = 200;

/** This entry is written but never fetched, so no failed request can empty it. */
export const SEEN_KEY = [KEYS.seen];

export function updateSeen(queryClient: QueryClient, change: (seen: Seen) => Seen): void {
  queryClient.setQueryData<Seen>(SEEN_KEY, (seen = NOTHING_SEEN) => change(seen));
}

export function useSeen(): Seen {
  return useQuery<Seen>({ queryKey: SEEN_KEY, queryFn: skipToken }).data ?? NOTHING_SEEN;
}

/** Throws on a cache that cannot be read, and the persister then deletes it. */
function readCache(text: string): PersistedClient {
  const cache: PersistedClient = JSON.parse(text);
  for (const { state } of cache.clientState.queries) seenSchema.parse(state.data);
  return cache;
}

export function persistenceIn(storage: TextStore): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createSyncStoragePersister({
      storage,
      key: KEYS.seen,
      throttleTime: SAVE_DELAY_MS,
      deserialize: readCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === KEYS.seen && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

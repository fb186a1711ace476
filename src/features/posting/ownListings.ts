import { addOwn, forget, KEYS, updateSeen } from '@/api';
import { usePosterApi, useSession } from '@/features/sign-in';
import { listingSummarySchema, type Listing } from '@lorg/contract';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

const PUBLIC_QUERIES = [KEYS.map, KEYS.search, KEYS.matches, KEYS.listing, KEYS.summary];

export function useOwnListings(): UseQueryResult<Listing[]> {
  const api = usePosterApi();
  return useQuery({
    queryKey: [KEYS.ownListings, useSession()?.posterId],
    queryFn: async ({ signal }) => (await api.ownListings(signal)).listings,
  });
}

function changeOwnListings(queryClient: QueryClient, change: (own: Listing[]) => Listing[]): void {
  const queryKey = [KEYS.ownListings];
  queryClient.setQueriesData<Listing[]>({ queryKey }, (own) => own && change(own));
  // A reply that set out before the change would undo it, so that request is replaced.
  queryClient.invalidateQueries({ queryKey });
  for (const key of PUBLIC_QUERIES) queryClient.resetQueries({ queryKey: [key] });
}

/** Shows a saved listing everywhere at once, the offline cache included. */
export function reflectSaved(queryClient: QueryClient, listing: Listing): void {
  const isSame = ({ id }: Listing) => id === listing.id;
  changeOwnListings(queryClient, (own) =>
    own.some(isSame) ? own.map((old) => (isSame(old) ? listing : old)) : [listing, ...own],
  );
  updateSeen(queryClient, (seen) =>
    listing.status === 'active'
      ? addOwn(seen, listingSummarySchema.parse(listing))
      : forget(seen, listing.id),
  );
}

export function reflectDeleted(queryClient: QueryClient, ids: string[]): void {
  changeOwnListings(queryClient, (own) => own.filter(({ id }) => !ids.includes(id)));
  updateSeen(queryClient, (seen) => ids.reduce(forget, seen));
}

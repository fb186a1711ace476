import { allSeen, KEYS, useSeen } from '@/api';
import type { ListingSummary } from '@lorg/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

/** Hands the summary on, so that Details has something to show at once, and offline. */
export function useOpenListing(): (listing: ListingSummary) => void {
  const queryClient = useQueryClient();

  return (listing) => {
    queryClient.setQueryData([KEYS.summary, listing.id], listing);
    router.navigate(`/listing/${listing.id}`);
  };
}

export function useKnownSummary(id: string): ListingSummary | undefined {
  const { data: handedOn } = useQuery<ListingSummary>({
    queryKey: [KEYS.summary, id],
    queryFn: skipToken,
  });
  const seen = useSeen();
  return handedOn ?? allSeen(seen).find((listing) => listing.id === id);
}

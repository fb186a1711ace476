import { forget, isGone, KEYS, updateSeen, useApi } from '@/api';
import type { Listing } from '@lorg/contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

export function useListing(id: string): UseQueryResult<Listing> {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [KEYS.listing, id],
    queryFn: ({ signal }) => api.listing(id, signal),
  });

  const isOver = isGone(query.error) || query.data?.status === 'reunited';
  useEffect(() => {
    if (isOver) updateSeen(queryClient, (seen) => forget(seen, id));
  }, [id, isOver, queryClient]);

  return query;
}

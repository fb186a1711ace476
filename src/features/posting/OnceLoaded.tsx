import { LoadFailure } from '@/features/failures';
import { SkeletonRows } from '@/features/listings';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

/** Shows its children once the poster's listings have loaded, and until then why they have not. */
export function OnceLoaded({
  query,
  children,
}: {
  query: UseQueryResult;
  children: ReactNode;
}): ReactNode {
  if (query.data) return children;
  if (query.isError || query.isPaused) {
    return <LoadFailure subject="your listings" onRetry={query.refetch} />;
  }
  return <SkeletonRows count={2} />;
}

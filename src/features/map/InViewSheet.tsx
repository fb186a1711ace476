import { KEYS, useApi, type MapRequest } from '@/api';
import { LoadFailure } from '@/features/failures';
import { pagingOf, SkeletonRows } from '@/features/listings';
import { Notice } from '@/ui';
import { isInside } from '@lorg/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListingsSheet } from './ListingsSheet';
import type { MapContents } from './useMapContents';

interface Props {
  request: MapRequest;
  contents: MapContents;
  onClose: () => void;
}

function NothingInView({ contents }: Pick<Props, 'contents'>): ReactNode {
  if (contents.isOffline) {
    return <LoadFailure subject="the listings here" onRetry={contents.reload} />;
  }
  if (!contents.page) return <SkeletonRows count={3} />;
  return (
    <Notice
      icon="map-outline"
      title="No listings in view"
      text="Move the map or zoom out to see more."
    />
  );
}

/** Starts from the page that the map has loaded, and pages on from there. */
export function InViewSheet({ request, contents, onClose }: Props): ReactNode {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [KEYS.mapList, request, contents.page?.listings.map(({ id }) => id)],
    queryFn: ({ pageParam, signal }) => api.mapPage({ ...request, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: contents.page && { pages: [contents.page], pageParams: [null] },
    enabled: false,
    gcTime: 0,
  });

  const paged = query.data?.pages.flatMap((page) => page.listings);
  const onMap = contents.listings.filter((listing) => isInside(request.bounds, listing));

  return (
    <ListingsSheet
      title="Listings in view"
      rows={paged ?? onMap}
      paging={paged && pagingOf(query)}
      whenEmpty={<NothingInView contents={contents} />}
      onClose={onClose}
    />
  );
}

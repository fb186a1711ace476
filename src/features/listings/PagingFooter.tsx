import { Button, Spinner, Text } from '@/ui';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface Paging {
  state: 'more' | 'loading' | 'offline' | 'failed' | 'end';
  loadMore: () => void;
}

function stateOf(query: UseInfiniteQueryResult): Paging['state'] {
  if (!query.hasNextPage) return 'end';
  if (query.isPaused) return 'offline';
  if (query.isFetching) return 'loading';
  return query.isFetchNextPageError ? 'failed' : 'more';
}

export function pagingOf(query: UseInfiniteQueryResult): Paging {
  return { state: stateOf(query), loadMore: query.fetchNextPage };
}

const NOTES = {
  more: null,
  loading: null,
  offline: 'More listings need a connection',
  failed: 'Could not load more listings',
  end: 'No more listings',
};

export function PagingFooter({ state, loadMore }: Paging): ReactNode {
  return (
    <View testID="footer" className="min-h-11 items-center justify-center gap-2">
      {NOTES[state] && (
        <Text variant="note" tone="soft">
          {NOTES[state]}
        </Text>
      )}
      {state === 'loading' && <Spinner label="Loading more listings" />}
      {state === 'failed' && <Button label="Retry" look="tinted" onPress={loadMore} />}
    </View>
  );
}

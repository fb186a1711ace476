import { PAGE_MARGIN } from '@/theme';
import type { ListingSummary } from '@lorg/contract';
import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PagingFooter, type Paging } from './PagingFooter';

const LOAD_WITHIN_ROWS = 3;
const AS_SOON_AS_SEEN = { minimumViewTime: 0 };
/** FlashList would otherwise hold the old rows still, and put new ones out of sight above them. */
const FROM_THE_TOP = { disabled: true };

interface Props<Row> extends Pick<
  FlashListProps<Row>,
  'ListEmptyComponent' | 'initialScrollIndex' | 'onRefresh' | 'refreshing'
> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  paging?: Paging;
  bottomPadding: number;
}

export function SummaryList<Row extends ListingSummary>({
  rows,
  renderRow,
  paging,
  bottomPadding,
  ...listProps
}: Props<Row>): ReactNode {
  const [rowsReached, setRowsReached] = useState(0);
  const isNearEnd = rowsReached > 0 && rows.length - rowsReached <= LOAD_WITHIN_ROWS;
  const loadMore = isNearEnd && paging?.state === 'more' ? paging.loadMore : undefined;

  useEffect(() => {
    loadMore?.();
  }, [loadMore, rows.length]);

  const noteRowsReached = useCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    const lastIndex = viewableItems.at(-1)?.index ?? -1;
    setRowsReached(lastIndex + 1);
  }, []);

  return (
    <FlashList
      testID="listings"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className="pb-3">{renderRow(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottomPadding }}
      ListFooterComponent={paging && rows.length > 0 ? <PagingFooter {...paging} /> : null}
      viewabilityConfig={AS_SOON_AS_SEEN}
      onViewableItemsChanged={noteRowsReached}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

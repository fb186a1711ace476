import { SummaryList, SummaryRow, useOpenListing, type Paging } from '@/features/listings';
import { usePosition } from '@/features/position';
import { PAGE_MARGIN } from '@/theme';
import { BottomSheet } from '@/ui';
import type { ListingSummary } from '@lorg/contract';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface Props {
  title: string;
  rows: ListingSummary[];
  paging?: Paging;
  whenEmpty?: ReactElement;
  onClose: () => void;
}

export function ListingsSheet({ title, rows, paging, whenEmpty, onClose }: Props): ReactNode {
  const openListing = useOpenListing();
  const { fix } = usePosition();
  const { height } = useWindowDimensions();
  const [openedIndex, setOpenedIndex] = useState(0);
  // A sheet would cover Details, so it steps aside until the map is back.
  if (!useIsFocused()) return null;

  function open(listing: ListingSummary): void {
    setOpenedIndex(rows.indexOf(listing));
    openListing(listing);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View className="shrink" style={{ height }}>
        <SummaryList
          rows={rows}
          initialScrollIndex={openedIndex < rows.length ? openedIndex : undefined}
          renderRow={(listing) => (
            <SummaryRow listing={listing} distanceFrom={fix} onPress={open} />
          )}
          paging={paging}
          ListEmptyComponent={whenEmpty}
          bottomPadding={PAGE_MARGIN}
        />
      </View>
    </BottomSheet>
  );
}

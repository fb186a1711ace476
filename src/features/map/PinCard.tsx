import { SummaryRow, useOpenListing } from '@/features/listings';
import { usePosition } from '@/features/position';
import { SHADOWS } from '@/theme';
import { formatDay, type ListingSummary } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PinCard({ listing }: { listing: ListingSummary }): ReactNode {
  const openListing = useOpenListing();
  const { fix } = usePosition();

  return (
    <View testID="card" className="rounded-control" style={SHADOWS.floating}>
      <SummaryRow
        listing={listing}
        note={formatDay(listing.eventDate)}
        distanceFrom={fix}
        onPress={openListing}
      />
    </View>
  );
}

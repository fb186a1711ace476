import { useIsOnline } from '@/api';
import { OfflineNote } from '@/features/failures';
import { SummaryList, SummaryRow, useOpenListing } from '@/features/listings';
import { usePosition } from '@/features/position';
import { useBottomClearance } from '@/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { nameOf, type Criteria } from './criteria';
import { NoResults } from './NoResults';
import { useResults } from './useResults';

export function ResultList({ criteria }: { criteria: Criteria }): ReactNode {
  const results = useResults(criteria);
  const openListing = useOpenListing();
  const bottomPadding = useBottomClearance();
  const isOnline = useIsOnline();
  const { fix } = usePosition();
  const [isPulled, setIsPulled] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await results.refresh();
    setIsPulled(false);
  }

  return (
    <>
      {results.isOffline && (
        <View className="px-4 pb-3">
          <OfflineNote onRetry={results.refresh} />
        </View>
      )}
      <SummaryList
        key={nameOf(criteria)}
        rows={results.rows}
        renderRow={(listing) => (
          <SummaryRow listing={listing} distanceFrom={fix} onPress={openListing} />
        )}
        paging={results.paging}
        ListEmptyComponent={<NoResults results={results} criteria={criteria} />}
        refreshing={isPulled && isOnline}
        onRefresh={refreshOnPull}
        bottomPadding={bottomPadding}
      />
    </>
  );
}

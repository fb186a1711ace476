import { KEYS, useApi } from '@/api';
import { LoadFailure } from '@/features/failures';
import { SkeletonRows, SummaryRow, useOpenListing } from '@/features/listings';
import { Text } from '@/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeMatch } from './describeMatch';

function MatchRows({ id }: { id: string }): ReactNode {
  const api = useApi();
  const openListing = useOpenListing();
  const { data, isLoading, refetch } = useQuery({
    queryKey: [KEYS.matches, id],
    queryFn: ({ signal }) => api.matches(id, signal),
  });

  if (isLoading) return <SkeletonRows count={1} />;
  if (!data) return <LoadFailure subject="possible matches" onRetry={refetch} />;
  if (data.matches.length === 0) {
    return (
      <Text variant="note" tone="soft">
        None nearby yet. New ones will show here.
      </Text>
    );
  }
  return data.matches.map((match) => (
    <SummaryRow
      key={match.listing.id}
      listing={match.listing}
      note={describeMatch(match)}
      onPress={openListing}
    />
  ));
}

export function PossibleMatches({ id }: { id: string }): ReactNode {
  return (
    <View className="mt-2 gap-3">
      <Text role="heading" variant="section">
        Possible matches
      </Text>
      <MatchRows id={id} />
    </View>
  );
}

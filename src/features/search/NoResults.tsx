import { SkeletonRows } from '@/features/listings';
import { PositionHint, problemOf, usePosition } from '@/features/position';
import { Button, Notice, Text } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { needsServer, NO_SERVER_CRITERIA, useCriteriaStore, type Criteria } from './criteria';
import type { Results } from './useResults';

/** Says why the list has no rows. Only the server's answer can say that nothing matches. */
export function NoResults({
  results,
  criteria,
}: {
  results: Results;
  criteria: Criteria;
}): ReactNode {
  const store = useCriteriaStore();
  const problem = problemOf(usePosition());

  if (results.paging) {
    return (
      <Notice
        icon="search"
        title="No listings match these filters."
        text="Try fewer words or a wider area."
      />
    );
  }
  if (results.isOffline) {
    const showCached = {
      label: 'Show last loaded listings',
      onPress: () => store.setState(NO_SERVER_CRITERIA),
    };
    return (
      <Notice
        icon="cloud-offline-outline"
        title="This search needs a connection"
        text="Its results are not saved on this phone."
        action={needsServer(criteria) ? showCached : undefined}
      />
    );
  }
  if (results.lacksPosition && problem) {
    return (
      <View className="gap-3">
        <Text variant="note" tone="soft">
          Near me needs your position.
        </Text>
        <PositionHint problem={problem} />
        <Button
          label="Search anywhere"
          look="quiet"
          onPress={() => store.setState({ radiusKm: null })}
        />
      </View>
    );
  }
  return <SkeletonRows count={4} />;
}

import { SkeletonRows } from '@/features/listings';
import { PositionHint, problemOf, usePosition } from '@/features/position';
import { Notice } from '@/ui';
import type { ReactNode } from 'react';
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
      <>
        <PositionHint problem={problem} />
        <Notice
          icon="navigate-outline"
          title="Near me needs your position"
          text="Without it, you can still search by county."
          action={{ label: 'Search anywhere', onPress: () => store.setState({ radiusKm: null }) }}
        />
      </>
    );
  }
  return <SkeletonRows count={4} />;
}

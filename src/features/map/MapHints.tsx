import { OfflineNote } from '@/features/failures';
import { PositionHint, problemOf, usePosition } from '@/features/position';
import { Hint, Text } from '@/ui';
import { IRELAND_BOUNDS, isInside, type Point } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapContents } from './useMapContents';

interface Props {
  contents: MapContents;
  centre: Point;
  onFixAttempt: () => void;
  onShowIreland: () => void;
}

export function MapHints({ contents, centre, onFixAttempt, onShowIreland }: Props): ReactNode {
  const problem = problemOf(usePosition());
  const isAbroad = !isInside(IRELAND_BOUNDS, centre);
  const isEmpty = !contents.isOffline && contents.page?.listings.length === 0;

  return (
    <>
      {contents.isOffline && <OfflineNote onRetry={contents.reload} />}
      {problem && <PositionHint problem={problem} onFixAttempt={onFixAttempt} />}
      {isAbroad && (
        <Hint
          icon="earth-outline"
          text="Lorg lists pets in Ireland"
          action={{ label: 'Show Ireland', onPress: onShowIreland }}
        />
      )}
      {isEmpty && !isAbroad && (
        <View pointerEvents="none" className="self-center rounded-full bg-surface px-3 py-1.5">
          <Text variant="small" tone="soft">
            No listings in this area
          </Text>
        </View>
      )}
    </>
  );
}

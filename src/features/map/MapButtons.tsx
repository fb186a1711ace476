import { PROBLEM_TEXTS, problemOf, useLocator, usePosition } from '@/features/position';
import { SHADOWS } from '@/theme';
import { Icon, RoundButton, showToast, Text, Touchable } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  onList: () => void;
  onLocate: () => void;
}

export function MapButtons({ onList, onLocate }: Props): ReactNode {
  const locator = useLocator();
  const { status } = usePosition();

  async function locateMe(): Promise<void> {
    onLocate();
    const problem = problemOf(await locator.locate());
    if (problem) showToast(PROBLEM_TEXTS[problem]);
  }

  return (
    <View pointerEvents="box-none" className="flex-row items-end justify-between">
      <Touchable
        aria-label="List"
        accessibilityHint="Lists the pets in view on the map"
        onPress={onList}
        className="min-h-11 flex-row items-center gap-2 rounded-full border border-line bg-surface px-4"
        style={SHADOWS.floating}
      >
        <Icon name="list" size={18} />
        <Text variant="label">List</Text>
      </Touchable>
      <RoundButton
        label="Locate me"
        icon="locate"
        look="floating"
        isBusy={status === 'searching'}
        onPress={locateMe}
      />
    </View>
  );
}

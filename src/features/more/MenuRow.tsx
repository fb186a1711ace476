import { useIsOnline } from '@/api';
import { NEEDS_CONNECTION } from '@/features/failures';
import { Icon, Spinner, Text, Touchable, type IconName } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: 'ink' | 'lost';
  needsConnection?: boolean;
  isBusy?: boolean;
}

export function MenuRow({
  label,
  icon,
  onPress,
  tone = 'ink',
  needsConnection = false,
  isBusy = false,
}: Props): ReactNode {
  const isBlocked = !useIsOnline() && needsConnection;
  const shownTone = isBlocked ? 'faint' : tone;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isBlocked ? NEEDS_CONNECTION : undefined}
      disabled={isBlocked || isBusy}
      onPress={() => onPress()}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2"
    >
      <Icon name={icon} tone={shownTone} />
      <View className="flex-1">
        <Text tone={shownTone}>{label}</Text>
        {isBlocked && (
          <Text variant="small" tone="faint">
            {NEEDS_CONNECTION}
          </Text>
        )}
      </View>
      {isBusy && <Spinner />}
      {!isBusy && !isBlocked && <Icon name="chevron-forward" size={18} tone="faint" />}
    </Touchable>
  );
}

import { useIsOnline } from '@/api';
import { Button, Text, type ButtonProps } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const NEEDS_CONNECTION = 'Needs a connection';

export function OnlineButton({ isDisabled, ...button }: ButtonProps): ReactNode {
  const isOffline = !useIsOnline();

  return (
    <View className="gap-1">
      <Button {...button} isDisabled={isDisabled || isOffline} />
      {isOffline && (
        <Text variant="small" tone="soft" className="text-center">
          {NEEDS_CONNECTION}
        </Text>
      )}
    </View>
  );
}

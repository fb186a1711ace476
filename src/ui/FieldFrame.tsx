import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  error?: string;
  /** Sits opposite the label, for "Optional" or a count of characters. */
  aside?: string;
  children: ReactNode;
}

export const FIELD_BOX = 'min-h-12 rounded-control border bg-surface';

export function FieldFrame({ label, error, aside, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {aside && (
          <Text variant="small" tone="faint">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error && (
        <Text variant="small" tone="lost">
          {error}
        </Text>
      )}
    </View>
  );
}

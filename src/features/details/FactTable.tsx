import { RowCard, Text } from '@/ui';
import type { Fact } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function FactTable({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <RowCard>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="flex-row gap-4 px-4 py-3"
        >
          <Text variant="note" tone="soft">
            {label}
          </Text>
          <Text variant="note" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </RowCard>
  );
}

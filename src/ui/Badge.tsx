import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

export function Badge({ label, tone }: { label: string; tone: Tint }): ReactNode {
  return (
    <View className={`self-start rounded-full px-2 py-1 ${TINTS[tone]}`}>
      <Text variant="tiny" tone={tone} className="uppercase">
        {label}
      </Text>
    </View>
  );
}

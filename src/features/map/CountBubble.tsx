import { useDevice } from '@/native';
import { Text } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Group } from './groups';

const BUBBLE_POINTS = 34;

/** Four characters are all that fit. */
function shorten(count: number): string {
  return count < 10_000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

function Share({ count, ground }: { count: number; ground: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View className={`flex-1 items-center justify-center ${ground}`}>
      <Text variant="tiny" tone="white" allowFontScaling={false}>
        {shorten(count)}
      </Text>
    </View>
  );
}

export function CountBubble({ group, onPress }: { group: Group; onPress: () => void }): ReactNode {
  const { Bubble } = useDevice().map;
  const { lat, lng, lost, found } = group;

  return (
    <Bubble
      lat={lat}
      lng={lng}
      size={BUBBLE_POINTS}
      label={`${lost} lost, ${found} found`}
      onPress={onPress}
    >
      <View className="flex-1 overflow-hidden rounded-inner border border-white">
        <Share count={lost} ground="bg-lost-marker" />
        <Share count={found} ground="bg-found-marker" />
      </View>
    </Bubble>
  );
}

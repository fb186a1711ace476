import { Pulse } from '@/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function SkeletonRows({ count }: { count: number }): ReactNode {
  return (
    <Pulse label="Loading listings">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="mb-3 h-28 flex-row overflow-hidden rounded-control bg-surface">
          <View className="w-[32%] bg-recessed" />
          <View className="flex-1 justify-center gap-3 p-3">
            <View className="h-4 w-1/2 rounded-small bg-recessed" />
            <View className="h-3 w-5/6 rounded-small bg-recessed" />
            <View className="h-3 w-2/3 rounded-small bg-recessed" />
          </View>
        </View>
      ))}
    </Pulse>
  );
}

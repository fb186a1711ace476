import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** One card around several rows, with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View className="ml-4 border-t border-line" />}
          {row}
        </>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`active:scale-[0.98] active:opacity-80 ${className}`}
      {...props}
    />
  );
}

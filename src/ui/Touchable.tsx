import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

/** iOS has no such role as a tab, and VoiceOver would not say that one can be tapped. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`active:scale-[0.98] active:opacity-80 ${className}`}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** A small action that sits in a line of text. */
export function TextButton({
  label,
  onPress,
  tone = 'accent',
}: Action & { tone?: Tone }): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-2"
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

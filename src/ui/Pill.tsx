import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PressableProps {
  text: string;
  isOn: boolean;
  endIcon?: IconName;
}

export function Pill({ text, isOn, endIcon, ...pressable }: Props): ReactNode {
  const ground = isOn ? 'border-accent bg-accent-tint' : 'border-line bg-surface';
  const tone = isOn ? 'accent' : 'ink';

  return (
    <Touchable
      className={`min-h-11 min-w-16 flex-row items-center justify-center gap-1 rounded-full border px-3 ${ground}`}
      {...pressable}
    >
      <Text variant="label" tone={tone}>
        {text}
      </Text>
      {endIcon && <Icon name={endIcon} size={14} tone={tone} />}
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tint;
  action?: Action;
}

/** A tinted line that explains the state of things, and may offer a way to change it. */
export function Hint({ icon, text, tone = 'accent', action }: Props): ReactNode {
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-control px-3 ${TINTS[tone]}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" tone={tone} className="flex-1 py-3">
        {text}
      </Text>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

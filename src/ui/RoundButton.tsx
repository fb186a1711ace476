import { SHADOWS } from '@/theme';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LOOKS = {
  bare: { ground: '', tone: 'ink', shadow: undefined },
  floating: { ground: 'border border-line bg-surface', tone: 'accent', shadow: SHADOWS.floating },
  onPhoto: { ground: 'bg-smoke', tone: 'white', shadow: undefined },
} as const;

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
}

export function RoundButton({
  label,
  icon,
  onPress,
  look = 'bare',
  isBusy = false,
}: Props): ReactNode {
  const { ground, tone, shadow } = LOOKS[look];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${ground}`}
      style={shadow}
    >
      {isBusy ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} />}
    </Touchable>
  );
}

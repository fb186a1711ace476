import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { ground: 'bg-accent', tone: 'on-accent' },
  tinted: { ground: 'bg-accent-tint', tone: 'accent' },
  quiet: { ground: '', tone: 'accent' },
  danger: { ground: 'bg-lost-tint', tone: 'lost' },
  quietDanger: { ground: '', tone: 'lost' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { ground, tone } = LOOKS[look];
  const fade = isDisabled ? 'opacity-45' : '';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${ground} ${fade}`}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

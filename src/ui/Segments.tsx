import { SHADOWS } from '@/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './options';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  role?: 'radio' | 'tab';
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>): ReactNode {
  const isTabs = role === 'tab';

  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-full bg-recessed px-1"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={isTabs ? TAB_ROLE : 'radio'}
            aria-selected={isTabs ? isChosen : undefined}
            aria-checked={isTabs ? undefined : isChosen}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={`min-h-9 items-center justify-center rounded-full px-2 ${isChosen ? 'bg-raised' : 'bg-recessed'}`}
              style={isChosen && SHADOWS.card}
            >
              <Text variant="label" tone={isChosen ? 'ink' : 'soft'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { RowCard } from './RowCard';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
  /** Stays above the options while they scroll. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  function choose(chosen: Value): void {
    onChange(chosen);
    onClose();
  }

  return (
    <BottomSheet title={label} onClose={onClose}>
      {children}
      <ScrollView
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-4"
      >
        <RowCard>
          {options.map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => choose(option.value)}
              className="min-h-13 flex-row items-center px-4 py-2"
            >
              <Text className="flex-1">{option.label}</Text>
              {option.value === value && <Icon name="checkmark" tone="accent" />}
            </Touchable>
          ))}
        </RowCard>
      </ScrollView>
    </BottomSheet>
  );
}

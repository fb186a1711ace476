import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { optionsOf } from './options';
import { Pill } from './Pill';

interface Props {
  name: string;
  label: string;
  values: readonly string[];
}

export function ChoiceField({ name, label, values }: Props): ReactNode {
  const { field, fieldState } = useController({ name });

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {optionsOf(values).map((option) => (
          <Pill
            key={option.value}
            role="radio"
            aria-checked={option.value === field.value}
            text={option.label}
            isOn={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

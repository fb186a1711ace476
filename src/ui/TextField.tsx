import { useColours } from '@/theme';
import { countCharacters } from '@lorg/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { FIELD_BOX, FieldFrame } from './FieldFrame';

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

interface Props extends TextInputProps {
  name: string;
  label: string;
  isOptional?: boolean;
  /** Shows a count against this limit. Text past it is kept, so that a paste loses nothing. */
  countTo?: number;
  onEdit?: () => void;
}

/** Like every field, it finds its value and error in the surrounding `FormProvider`. */
export function TextField({
  name,
  label,
  isOptional,
  countTo,
  onEdit,
  ...input
}: Props): ReactNode {
  const colours = useColours();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, rules: { onChange: onEdit } });
  const [isFocused, setIsFocused] = useState(false);

  const text: string = value ?? '';
  const count = countTo ? `${countCharacters(text)}/${countTo}` : undefined;
  const restingBorder = error ? 'border-lost' : 'border-line-strong';
  const border = isFocused ? 'border-accent' : restingBorder;

  return (
    <FieldFrame label={label} error={error?.message} aside={isOptional ? 'Optional' : count}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colours.faint}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`${FIELD_BOX} ${border} p-3 font-regular text-field text-ink ${input.multiline ? 'min-h-32' : ''}`}
        {...input}
      />
    </FieldFrame>
  );
}

import { useColours } from '@/theme';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, ...input }: Props): ReactNode {
  const colours = useColours();

  return (
    <View className="flex-row items-center gap-2 rounded-control border border-line bg-surface pl-3">
      <Icon name="search" size={18} tone="faint" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colours.faint}
        className="min-h-11 min-w-0 flex-1 font-regular text-field text-ink"
        {...input}
      />
      {input.value !== '' && (
        <RoundButton
          label="Clear the text"
          icon="close-circle"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

import { OptionSheet, SearchField, Text, type OptionSheetProps } from '@/ui';
import { wordsOf } from '@lorg/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const OTHER_NAMES: Record<string, string> = { Derry: 'Londonderry' };

function isMeant(county: string, typed: string): boolean {
  const wanted = wordsOf(typed)
    .join(' ')
    .replace(/^(co|county) /, '');
  const names = [county, OTHER_NAMES[county]];
  return names.some((name) => name?.toLowerCase().includes(wanted.replaceAll(' ', '')));
}

export function CountySheet<Value>({ options, ...sheet }: OptionSheetProps<Value>): ReactNode {
  const [typed, setTyped] = useState('');
  const narrowed = options.filter(({ label }) => isMeant(label, typed));

  return (
    <OptionSheet options={narrowed} {...sheet}>
      <View className="gap-4 px-4 pb-3">
        <SearchField
          label="Find a county"
          placeholder="Find a county"
          value={typed}
          onChangeText={setTyped}
        />
        {narrowed.length === 0 && (
          <Text variant="note" tone="soft" className="text-center">
            No county has that name
          </Text>
        )}
      </View>
    </OptionSheet>
  );
}

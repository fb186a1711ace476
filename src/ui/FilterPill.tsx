import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  /** What the pill says while it filters nothing. */
  idleText: string;
  Sheet?: ComponentType<OptionSheetProps<Value>>;
}

/** Shows a filter's value and opens its options. The first option is the one that filters nothing. */
export function FilterPill<Value>({
  idleText,
  Sheet = OptionSheet,
  ...choice
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  const isFiltering = chosen !== choice.options[0];
  const ground = isFiltering ? 'border-accent bg-accent-tint' : 'border-line bg-surface';
  const tone = isFiltering ? 'accent' : 'ink';

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${chosen?.label}`}
        onPress={open}
        className={`min-h-11 flex-row items-center gap-1 rounded-full border px-3 ${ground}`}
      >
        <Text variant="label" tone={tone}>
          {isFiltering ? chosen?.label : idleText}
        </Text>
        <Icon name="chevron-down" size={14} tone={tone} />
      </Touchable>
      {isOpen && <Sheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

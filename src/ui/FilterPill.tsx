import { useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ChoiceProps } from './options';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Pill } from './Pill';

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

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pill
        aria-label={`${choice.label}: ${chosen?.label}`}
        text={chosen && isFiltering ? chosen.label : idleText}
        isOn={isFiltering}
        endIcon="chevron-down"
        onPress={open}
      />
      {isOpen && <Sheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

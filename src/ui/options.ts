import { capitalise } from '@lorg/contract';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function optionsOf<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: capitalise(value) }));
}

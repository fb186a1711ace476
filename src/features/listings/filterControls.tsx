import { basicFiltersSchema, type PetFilter, type TypeFilter } from '@/api';
import { FilterPill, optionsOf, Segments } from '@/ui';
import type { ReactNode } from 'react';

const TYPE_OPTIONS = optionsOf(basicFiltersSchema.shape.type.options);
const PET_OPTIONS = optionsOf(basicFiltersSchema.shape.petType.options);

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function TypeSegments(props: Props<TypeFilter>): ReactNode {
  return <Segments label="Listing type" options={TYPE_OPTIONS} {...props} />;
}

export function PetTypePill(props: Props<PetFilter>): ReactNode {
  return <FilterPill label="Pet type" idleText="Any pet" options={PET_OPTIONS} {...props} />;
}

import { basicFiltersSchema } from '@/api';
import { CountySheet, PetTypePill, TypeSegments } from '@/features/listings';
import { FilterPill, optionsOf, SearchField, type Option } from '@/ui';
import { SEARCH_WORDS_MAX_LENGTH } from '@lorg/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Criteria } from './criteria';

const COUNTY_OPTIONS = optionsOf(basicFiltersSchema.shape.county.options);

const RADIUS_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Anywhere' },
  ...[2, 10, 25, 50].map((km) => ({ value: km, label: `Within ${km} km` })),
];

const WHEN_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Any time' },
  { value: 7, label: 'Past week' },
  { value: 30, label: 'Past month' },
];

interface Props {
  criteria: Criteria;
  onChange: (changes: Partial<Criteria>) => void;
}

export function CriteriaForm({ criteria, onChange }: Props): ReactNode {
  return (
    <View className="gap-2 pb-3">
      <View className="gap-2 px-4">
        <SearchField
          label="Search words"
          placeholder="Name, breed, colour or town"
          maxLength={SEARCH_WORDS_MAX_LENGTH}
          value={criteria.words}
          onChangeText={(words) => onChange({ words })}
        />
        <TypeSegments value={criteria.type} onChange={(type) => onChange({ type })} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <PetTypePill value={criteria.petType} onChange={(petType) => onChange({ petType })} />
        <FilterPill
          label="County"
          idleText="Any county"
          options={COUNTY_OPTIONS}
          Sheet={CountySheet}
          value={criteria.county}
          onChange={(county) => onChange({ county })}
        />
        <FilterPill
          label="Near me"
          idleText="Near me"
          options={RADIUS_OPTIONS}
          value={criteria.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
        <FilterPill
          label="When"
          idleText="Any time"
          options={WHEN_OPTIONS}
          value={criteria.withinDays}
          onChange={(withinDays) => onChange({ withinDays })}
        />
      </ScrollView>
    </View>
  );
}

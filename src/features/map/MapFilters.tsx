import { PetTypePill, TypeSegments } from '@/features/listings';
import { SHADOWS } from '@/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMapFilterStore } from './mapFilter';

export function MapFilters(): ReactNode {
  const store = useMapFilterStore();
  const filter = useStore(store);

  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-2">
      <View className="grow rounded-full" style={SHADOWS.floating}>
        <TypeSegments
          value={filter.typeFilter}
          onChange={(typeFilter) => store.setState({ typeFilter })}
        />
      </View>
      <View className="rounded-full" style={SHADOWS.floating}>
        <PetTypePill value={filter.petType} onChange={(petType) => store.setState({ petType })} />
      </View>
    </View>
  );
}

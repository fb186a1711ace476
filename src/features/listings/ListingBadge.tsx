import { Badge } from '@/ui';
import { capitalise, type ListingStatus, type ListingType } from '@lorg/contract';
import type { ReactNode } from 'react';

const TONES = {
  lost: 'lost',
  found: 'found',
  active: 'soft',
  reunited: 'accent',
  removed: 'caution',
} as const;

export function ListingBadge({ state }: { state: ListingType | ListingStatus }): ReactNode {
  return <Badge label={capitalise(state)} tone={TONES[state]} />;
}

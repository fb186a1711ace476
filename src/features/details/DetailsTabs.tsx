import { OfflineNote } from '@/features/failures';
import { PageBody } from '@/ui';
import type { KnownListing } from '@lorg/contract';
import type { ReactNode } from 'react';
import { PetTab } from './PetTab';

interface Props {
  listing: KnownListing;
  isOutOfReach: boolean;
  onRetry: () => void;
}

export function DetailsTabs({ listing, isOutOfReach, onRetry }: Props): ReactNode {
  return (
    <PageBody>
      {isOutOfReach && <OfflineNote onRetry={onRetry} />}
      <PetTab listing={listing} />
    </PageBody>
  );
}

import { PosterOnly } from '@/features/sign-in';
import { goBack } from '@/lib/goBack';
import { Page, PageBody } from '@/ui';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useDrafts, type Draft } from './drafts';
import { ListingEditor } from './ListingEditor';
import { useOwnListings } from './ownListings';

function NewListing(): ReactNode {
  const drafts = useDrafts();
  const { data: own = [] } = useOwnListings();
  // When only the reply was lost, a draft is posted already. Reusing it would overwrite that listing.
  const isUnposted = (draft: Draft) => draft.isNew && !own.some(({ id }) => id === draft.id);
  const [id, setId] = useState(() => drafts.find(isUnposted)?.id ?? randomUUID());

  return (
    <Page title="New listing" onBack={goBack}>
      <PageBody>
        <ListingEditor key={id} id={id} onDraftDiscarded={() => setId(randomUUID())} />
      </PageBody>
    </Page>
  );
}

export function NewListingScreen(): ReactNode {
  return (
    <PosterOnly onBack={goBack}>
      <NewListing />
    </PosterOnly>
  );
}

import { PosterOnly } from '@/features/sign-in';
import { goBack } from '@/lib/goBack';
import { Notice, Page, PageBody } from '@/ui';
import type { Listing } from '@lorg/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ListingEditor } from './ListingEditor';
import { OnceLoaded } from './OnceLoaded';
import { DeleteButton, ReuniteButton } from './ownerActions';
import { useOwnListings } from './ownListings';

function OwnerTools({ listing }: { listing: Listing }): ReactNode {
  const [freshStarts, setFreshStarts] = useState(0);

  return (
    <>
      {listing.status === 'active' && <ReuniteButton id={listing.id} />}
      {listing.status === 'removed' ? (
        <Notice
          icon="eye-off-outline"
          title="We removed this listing"
          text="Nobody else can see it. If that is a mistake, send us feedback from More."
        />
      ) : (
        <ListingEditor
          key={freshStarts}
          id={listing.id}
          saved={listing}
          onDraftDiscarded={() => setFreshStarts(freshStarts + 1)}
        />
      )}
      <DeleteButton id={listing.id} />
    </>
  );
}

function EditListing(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useOwnListings();
  const listing = own.data?.find((candidate) => candidate.id === id);
  const isPublic = listing !== undefined && listing.status !== 'removed';
  const view = { label: 'View', onPress: () => router.navigate(`/listing/${id}`) };

  return (
    <Page title="Edit listing" onBack={goBack} action={isPublic ? view : undefined}>
      <PageBody>
        <OnceLoaded query={own}>
          {listing ? (
            <OwnerTools listing={listing} />
          ) : (
            <Notice
              icon="paw-outline"
              title="Nothing to edit"
              text="This listing is not among yours."
            />
          )}
        </OnceLoaded>
      </PageBody>
    </Page>
  );
}

export function EditListingScreen(): ReactNode {
  return (
    <PosterOnly onBack={goBack}>
      <EditListing />
    </PosterOnly>
  );
}

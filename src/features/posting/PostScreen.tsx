import { OnlineButton } from '@/features/failures';
import { SummaryList, SummaryRow } from '@/features/listings';
import { PosterOnly } from '@/features/sign-in';
import { Notice, Page, useBottomClearance } from '@/ui';
import type { Listing } from '@lorg/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnceLoaded } from './OnceLoaded';
import { useOwnListings } from './ownListings';

function renderRow(listing: Listing): ReactNode {
  return (
    <SummaryRow
      listing={listing}
      status={listing.status}
      onPress={({ id }) => router.navigate(`/listing/${id}/edit`)}
    />
  );
}

function OwnListings(): ReactNode {
  const own = useOwnListings();
  const bottomPadding = useBottomClearance();
  const { refetch } = own;

  // A save that seemed to fail may have gone through.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Page title="My listings">
      <View className="px-4 pb-3">
        <OnlineButton
          label="New listing"
          icon="add"
          onPress={() => router.navigate('/new-listing')}
        />
      </View>
      <SummaryList
        rows={own.data ?? []}
        renderRow={renderRow}
        bottomPadding={bottomPadding}
        ListEmptyComponent={
          <OnceLoaded query={own}>
            <Notice
              icon="paw-outline"
              title="You have no listings yet"
              text="Post a lost or found pet, and it goes straight on the map."
            />
          </OnceLoaded>
        }
      />
    </Page>
  );
}

export function PostScreen(): ReactNode {
  return (
    <PosterOnly>
      <OwnListings />
    </PosterOnly>
  );
}

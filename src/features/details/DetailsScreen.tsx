import { isGone } from '@/api';
import { LoadFailure } from '@/features/failures';
import { useKnownSummary } from '@/features/listings';
import { goBack } from '@/lib/goBack';
import { Notice, Page, Pulse } from '@/ui';
import { capitalise, petNoun } from '@lorg/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailsTabs } from './DetailsTabs';
import { useListing } from './useListing';

function Gone(): ReactNode {
  return (
    <Notice
      icon="paw-outline"
      title="This listing is no longer available"
      text="It has been taken down, and the pet may well be home."
      action={{ label: 'Go to the map', onPress: () => router.dismissTo('/') }}
    />
  );
}

function Loading(): ReactNode {
  return (
    <Pulse label="Loading the listing">
      <View className="gap-4 px-4">
        <View className="aspect-[6/5] rounded-card bg-recessed" />
        <View className="h-8 w-1/2 rounded-small bg-recessed" />
        <View className="h-4 w-5/6 rounded-small bg-recessed" />
      </View>
    </Pulse>
  );
}

export function DetailsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isPaused, refetch } = useListing(id);
  const summary = useKnownSummary(id);
  const listing = isGone(error) ? undefined : (data ?? summary);
  const isOutOfReach = !data && (error !== null || isPaused);

  function content(): ReactNode {
    if (listing) {
      return <DetailsTabs listing={listing} isOutOfReach={isOutOfReach} onRetry={refetch} />;
    }
    if (isGone(error)) return <Gone />;
    return isOutOfReach ? <LoadFailure subject="this listing" onRetry={refetch} /> : <Loading />;
  }

  const title = listing ? `${capitalise(listing.type)} ${petNoun(listing.petType)}` : 'Listing';
  return (
    <Page title={title} onBack={goBack}>
      {content()}
    </Page>
  );
}

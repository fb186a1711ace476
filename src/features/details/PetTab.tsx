import { describeHowLongAgo, ListingBadge, titleOf } from '@/features/listings';
import { Text } from '@/ui';
import { describePlace, factsOf, type KnownListing } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactTable } from './FactTable';
import { PetPhoto } from './PetPhoto';
import { PossibleMatches } from './PossibleMatches';

export function PetTab({ listing }: { listing: KnownListing }): ReactNode {
  return (
    <>
      <PetPhoto listing={listing} />
      <View className="gap-1">
        <View className="mb-1 flex-row gap-2">
          <ListingBadge state={listing.type} />
          {listing.status === 'reunited' && <ListingBadge state="reunited" />}
        </View>
        <Text role="heading" variant="display">
          {titleOf(listing)}
        </Text>
        <Text variant="note" tone="soft">
          {describePlace(listing)} · {describeHowLongAgo(listing.eventDate)}
        </Text>
      </View>
      {listing.description && <Text selectable>{listing.description}</Text>}
      <FactTable facts={factsOf(listing)} />
      {listing.status === 'active' && <PossibleMatches id={listing.id} />}
    </>
  );
}

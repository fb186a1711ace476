import { useDevice } from '@/native';
import { Button, Text } from '@/ui';
import { headlineOf, type KnownListing } from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ShareTab({ listing }: { listing: KnownListing }): ReactNode {
  const { share } = useDevice();
  const summary = [listing.petName, listing.breed, listing.colour].filter(Boolean).join(', ');
  const text = `${headlineOf(listing)} – ${summary}`;

  return (
    <>
      <View className="gap-2 rounded-card bg-surface p-4">
        <Text variant="strong">{text}</Text>
        <Text variant="note" tone="soft">
          This goes with a link that anyone can open, with or without Lorg.
        </Text>
      </View>
      <Button
        label="Share this listing"
        icon="share-social"
        isDisabled={!listing.webUrl}
        onPress={() => share(`${text}\n${listing.webUrl}`)}
      />
    </>
  );
}

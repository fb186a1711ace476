import { titleOf } from '@/features/listings';
import { Photo, RoundButton } from '@/ui';
import type { KnownListing } from '@lorg/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PetPhoto({ listing }: { listing: KnownListing }): ReactNode {
  const { id, photoUrl, thumbUrl } = listing;
  if (!thumbUrl) return null;

  return (
    <View>
      <Photo
        url={photoUrl ?? thumbUrl}
        previewUrl={thumbUrl}
        label={`Photo of ${titleOf(listing)}`}
        className="aspect-[6/5] w-full rounded-card"
      />
      {photoUrl && (
        <View className="absolute right-2 top-2">
          <RoundButton
            label="Expand photo"
            icon="expand"
            look="onPhoto"
            onPress={() => router.navigate(`/listing/${id}/photo`)}
          />
        </View>
      )}
    </View>
  );
}

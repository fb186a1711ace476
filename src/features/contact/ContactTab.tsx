import { OnlineButton } from '@/features/failures';
import { Hint, Notice, Text } from '@/ui';
import { formatPhone, type KnownListing } from '@lorg/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhoneButtons } from './PhoneButtons';

export function ContactTab({ listing }: { listing: KnownListing }): ReactNode {
  const { id, status, contactName, contactPhone } = listing;
  if (status === 'reunited') {
    return (
      <Notice
        icon="heart-outline"
        title="This pet is home"
        text="The search is over, so the poster is no longer taking messages."
      />
    );
  }

  return (
    <>
      {contactName && (
        <View className="gap-1 rounded-card bg-surface p-4">
          <Text variant="small" tone="soft">
            Posted by
          </Text>
          <Text variant="title">{contactName}</Text>
          {contactPhone && (
            <Text selectable tone="soft">
              {formatPhone(contactPhone)}
            </Text>
          )}
        </View>
      )}
      {contactPhone && <PhoneButtons listing={listing} number={contactPhone} />}
      <OnlineButton
        label="E-mail"
        icon="mail"
        look={contactPhone ? 'tinted' : 'filled'}
        onPress={() => router.navigate(`/listing/${id}/message`)}
      />
      <Hint icon="shield-outline" tone="soft" text="Never pay anyone who claims to have a pet." />
    </>
  );
}

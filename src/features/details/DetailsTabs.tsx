import { ContactTab, ShareTab } from '@/features/contact';
import { OfflineNote, OnlineButton } from '@/features/failures';
import { optionsOf, PageBody, Segments } from '@/ui';
import type { KnownListing } from '@lorg/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PetTab } from './PetTab';

const TABS = { pet: PetTab, contact: ContactTab, share: ShareTab };
const OPTIONS = optionsOf(['pet', 'contact', 'share']);

interface Props {
  listing: KnownListing;
  isOutOfReach: boolean;
  onRetry: () => void;
}

export function DetailsTabs({ listing, isOutOfReach, onRetry }: Props): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('pet');
  const Tab = TABS[tab];

  function report(): void {
    router.navigate({ pathname: '/feedback', params: { report: listing.webUrl } });
  }

  return (
    <>
      <View className="px-4 pb-2">
        <Segments role="tab" label="Details" options={OPTIONS} value={tab} onChange={setTab} />
      </View>
      <PageBody key={tab}>
        {isOutOfReach && (
          <OfflineNote failedText="Could not load the rest of this listing" onRetry={onRetry} />
        )}
        <Tab listing={listing} />
        {listing.webUrl && tab !== 'share' && (
          <OnlineButton
            label="Report this listing"
            icon="flag-outline"
            look="quiet"
            onPress={report}
          />
        )}
      </PageBody>
    </>
  );
}

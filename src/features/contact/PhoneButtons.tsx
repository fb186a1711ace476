import { KEYS } from '@/api';
import { useDevice } from '@/native';
import { Button, showToast } from '@/ui';
import { petNoun, type ListingSummary } from '@lorg/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PhoneButtons({
  listing,
  number,
}: {
  listing: ListingSummary;
  number: string;
}): ReactNode {
  const { dialler } = useDevice();
  const { data: hasTelephony } = useQuery({
    queryKey: [KEYS.telephony],
    queryFn: () => dialler.hasTelephony(),
    networkMode: 'always',
  });
  if (!hasTelephony) return null;

  async function call(): Promise<void> {
    if ((await dialler.call(number)) === 'failed') showToast('Could not open the dialler');
  }

  async function text(): Promise<void> {
    const opening = `Hi, about your ${listing.type} ${petNoun(listing.petType)} listing on the app: `;
    if ((await dialler.text(number, opening)) === 'failed') {
      showToast('Could not open your messages');
    }
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Button label="Call" icon="call" onPress={call} />
      </View>
      <View className="flex-1">
        <Button label="SMS" icon="chatbubble" onPress={text} />
      </View>
    </View>
  );
}

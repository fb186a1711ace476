import { useDevice } from '@/native';
import type { ListingSummary } from '@lorg/contract';
import { memo, type ReactNode } from 'react';
import { CountBubble } from './CountBubble';
import { keyOf, soleListingOf, type Group } from './groups';

interface Props {
  groups: Group[];
  onPinPress: (listing: ListingSummary) => void;
  onBubblePress: (group: Group) => void;
}

export const Markers = memo(function Markers({
  groups,
  onPinPress,
  onBubblePress,
}: Props): ReactNode {
  const { Pin } = useDevice().map;

  return groups.map((group) => {
    const listing = soleListingOf(group);
    if (!listing) {
      return <CountBubble key={keyOf(group)} group={group} onPress={() => onBubblePress(group)} />;
    }

    const { lat, lng, type } = listing;
    return (
      <Pin key={keyOf(group)} lat={lat} lng={lng} type={type} onPress={() => onPinPress(listing)} />
    );
  });
});

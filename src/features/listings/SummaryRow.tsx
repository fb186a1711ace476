import { SHADOWS } from '@/theme';
import { Photo, Text, Touchable } from '@/ui';
import {
  capitalise,
  describePlace,
  distanceKm,
  type ListingStatus,
  type ListingSummary,
  type Point,
} from '@lorg/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListingBadge } from './ListingBadge';
import { describeDistance, describeHowLongAgo, describeLooks, titleOf } from './wording';

interface Props {
  listing: ListingSummary;
  onPress: (listing: ListingSummary) => void;
  /** The last line. By default it says how long ago. */
  note?: string;
  distanceFrom?: Point | null;
  status?: ListingStatus;
}

export function SummaryRow({
  listing,
  onPress,
  note = describeHowLongAgo(listing.eventDate),
  distanceFrom,
  status,
}: Props): ReactNode {
  const title = titleOf(listing);
  const looks = describeLooks(listing);
  const place = describePlace(listing);
  const lastLine = distanceFrom
    ? `${note} · ${describeDistance(distanceKm(distanceFrom, listing))}`
    : note;
  const spoken = [capitalise(listing.type), title, status, looks, place, lastLine].filter(Boolean);

  return (
    <Touchable
      testID="listing"
      aria-label={spoken.join(', ')}
      onPress={() => onPress(listing)}
      className="min-h-28 flex-row rounded-control bg-surface"
      style={SHADOWS.card}
    >
      <Photo
        url={listing.thumbUrl}

        className="w-[32%] rounded-l-control"
      />
      {status && (
        <View className="absolute left-2 top-2">
          <ListingBadge state={status} />
        </View>
      )}
      <View className="flex-1 justify-center gap-0.5 p-3">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <ListingBadge state={listing.type} />
        </View>
        <Text variant="small" numberOfLines={2}>
          {looks}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {place}
        </Text>
        <Text variant="small" tone="faint">
          {lastLine}
        </Text>
      </View>
    </Touchable>
  );
}

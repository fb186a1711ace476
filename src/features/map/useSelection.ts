import type { Camera } from '@/lib/mapGeometry';
import type { ListingSummary } from '@lorg/contract';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Follower } from './follower';
import { isFullyLoaded, type Group } from './groups';
import { zoomIntoGroup } from './zoomIntoGroup';

/** What lies open over the map. There is at most one such thing. */
type Opened =
  | { kind: 'card'; id: string }
  | { kind: 'spot'; listings: ListingSummary[] }
  | { kind: 'inView' }
  | null;

interface MapState {
  listings: ListingSummary[];
  zoom: number;
  follower: Follower;
  moveTo: (camera: Camera) => void;
}

interface Selection {
  opened: Opened;
  card: ListingSummary | undefined;
  onPinPress: (listing: ListingSummary) => void;
  onBubblePress: (group: Group) => void;
  openList: () => void;
  close: () => void;
}

export function useSelection({ listings, zoom, follower, moveTo }: MapState): Selection {
  const { width } = useWindowDimensions();
  const [opened, setOpened] = useState<Opened>(null);

  const card = opened?.kind === 'card' ? listings.find(({ id }) => id === opened.id) : undefined;
  if (opened?.kind === 'card' && !card) setOpened(null);

  const onPinPress = useCallback(
    ({ id }: ListingSummary) => {
      follower.stop();
      setOpened({ kind: 'card', id });
    },
    [follower],
  );

  const onBubblePress = useCallback(
    (group: Group) => {
      follower.stop();
      const closer = zoomIntoGroup(group, zoom, width);
      if (closer) moveTo(closer);
      else if (isFullyLoaded(group)) setOpened({ kind: 'spot', listings: group.listings });
      else setOpened({ kind: 'inView' });
    },
    [follower, moveTo, width, zoom],
  );

  return {
    opened,
    card,
    onPinPress,
    onBubblePress,
    openList: () => setOpened({ kind: 'inView' }),
    close: () => setOpened(null),
  };
}

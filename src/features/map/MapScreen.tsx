import { usePosition } from '@/features/position';
import { IRELAND_CAMERA } from '@/lib/mapGeometry';
import { useDevice } from '@/native';
import { useBottomClearance } from '@/ui';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { groupMarkers } from './groups';
import { InViewSheet } from './InViewSheet';
import { ListingsSheet } from './ListingsSheet';
import { MapButtons } from './MapButtons';
import { MapFilters } from './MapFilters';
import { MapHints } from './MapHints';
import { Markers } from './Markers';
import { PinCard } from './PinCard';
import { useFollower } from './useFollower';
import { useMapContents } from './useMapContents';
import { useMapRequest } from './useMapRequest';
import { useSelection } from './useSelection';
import { useViewport } from './useViewport';

/** The strip above the tab bar where the map draws its provider's logo and legal link. */
const LEGAL_STRIP_POINTS = 36;

export function MapScreen(): ReactNode {
  const { Canvas } = useDevice().map;
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomClearance();
  const { fix } = usePosition();

  const { camera, viewport, moveTo, onViewportChange } = useViewport();
  const follower = useFollower(moveTo);
  const request = useMapRequest(viewport.bounds);
  const contents = useMapContents(request);
  const { listings, cells } = contents;
  const { zoom } = viewport;
  const groups = useMemo(() => groupMarkers(listings, cells, zoom), [listings, cells, zoom]);
  const { opened, card, openList, close, ...markerPresses } = useSelection({
    listings,
    zoom,
    follower,
    moveTo,
  });

  function showIreland(): void {
    follower.stop();
    moveTo(IRELAND_CAMERA);
  }

  return (
    <View className="flex-1 bg-page">
      <Canvas
        camera={camera}
        bottomInset={bottomInset}
        showsUser={fix !== null}
        onPress={close}
        onTouch={(phase) => follower.touch(phase)}
        onViewportChange={onViewportChange}
      >
        <Markers groups={groups} {...markerPresses} />
      </Canvas>

      <View pointerEvents="box-none" className="absolute left-4 right-4 mt-2 gap-2" style={{ top }}>
        <MapFilters />
        <MapHints
          contents={contents}
          centre={viewport.centre}
          onFixAttempt={() => follower.start()}
          onShowIreland={showIreland}
        />
      </View>

      <View
        testID="map-foot"
        pointerEvents="box-none"
        className="absolute left-4 right-4 gap-3"
        style={{ bottom: bottomInset + LEGAL_STRIP_POINTS }}
      >
        <MapButtons onList={openList} onLocate={() => follower.start()} />
        {card && <PinCard listing={card} />}
      </View>

      {opened?.kind === 'spot' && (
        <ListingsSheet title="Listings at this spot" rows={opened.listings} onClose={close} />
      )}
      {opened?.kind === 'inView' && (
        <InViewSheet request={request} contents={contents} onClose={close} />
      )}
    </View>
  );
}

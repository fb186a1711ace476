import type { Camera } from '@/lib/mapGeometry';
import { useScheme } from '@/theme';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { type MapViewProps, type Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CanvasProps } from '../../device';
import { toRegion, toViewport } from './regions';
import { usePressHandlers } from './usePressHandlers';

const MOVE_MS = 400;

const BEHAVIOUR: MapViewProps = {
  // A region describes what is visible only while north is up and the view is flat.
  rotateEnabled: false,
  pitchEnabled: false,
  // Android would otherwise recentre on each marker, add buttons, and swallow taps on shop names.
  moveOnMarkerPress: false,
  toolbarEnabled: false,
  showsMyLocationButton: false,
  poiClickEnabled: false,
};

export function Canvas({
  camera,
  bottomInset,
  showsUser,
  onPress,
  onTouch,
  onViewportChange,
  children,
}: CanvasProps): ReactNode {
  const { width } = useWindowDimensions();
  const { bottom: homeBar } = useSafeAreaInsets();
  // iOS adds the safe area to a map's padding by itself.
  const paddedAlready = Platform.OS === 'ios' ? homeBar : 0;
  const scheme = useScheme();
  const isFocused = useIsFocused();
  const pressHandlers = usePressHandlers(onPress);
  const map = useRef<MapView>(null);
  const latestCamera = useRef<Camera>(camera);
  const [initialRegion] = useState(() => toRegion(camera, width));
  const [isLaidOut, setIsLaidOut] = useState(false);
  // Android reads the scheme only once, so each scheme gets a new map, which becomes ready anew.
  const [readyScheme, setReadyScheme] = useState<string | null>(null);
  if (readyScheme && readyScheme !== scheme) setReadyScheme(null);
  const isReady = isLaidOut && readyScheme === scheme;

  useEffect(() => {
    latestCamera.current = camera;
  }, [camera]);

  // Both platforms drop a move that comes before they are ready.
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(toRegion(latestCamera.current, width), MOVE_MS);
  }, [camera, isReady, width]);

  function reportRegion(region: Region): void {
    if (!isReady || region.longitudeDelta === 0) return;
    const viewport = toViewport(region, width);
    latestCamera.current = viewport;
    onViewportChange?.(viewport);
  }

  return (
    <View
      testID="map"
      className="flex-1"
      onLayout={() => setIsLaidOut(true)}
      onTouchStart={() => onTouch?.('down')}
      onTouchMove={() => onTouch?.('moved')}
      onTouchEnd={() => onTouch?.('up')}
      onTouchCancel={() => onTouch?.('moved')}
    >
      {/* An Android map that is hidden before it is ready never adds its markers. */}
      {(isFocused || isReady) && (
        <MapView
          key={scheme}
          ref={map}
          style={styles.map}
          initialRegion={initialRegion}
          userInterfaceStyle={scheme}
          mapPadding={{
            top: 0,
            right: 0,
            bottom: Math.max(0, bottomInset - paddedAlready),
            left: 0,
          }}
          showsUserLocation={showsUser}
          onMapReady={() => setReadyScheme(scheme)}
          onRegionChange={reportRegion}
          onRegionChangeComplete={reportRegion}
          onPanDrag={() => onTouch?.('moved')}
          onDoublePress={() => onTouch?.('moved')}
          {...pressHandlers}
          {...BEHAVIOUR}
        >
          {children}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

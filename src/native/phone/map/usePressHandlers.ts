import type { Point } from '@lorg/contract';
import { useRef } from 'react';
import type { MapViewProps } from 'react-native-maps';
import { toPoint } from './regions';

const MARKER_ECHO_MS = 600;

/** Reports presses on the map alone. On iOS, a marker's press comes again later as the map's. */
export function usePressHandlers(onPress: (point: Point) => void): MapViewProps {
  const markerPressedAt = useRef(-Infinity);

  return {
    onMarkerPress() {
      markerPressedAt.current = Date.now();
    },
    onPress({ nativeEvent }) {
      const isEcho = Date.now() - markerPressedAt.current < MARKER_ECHO_MS;
      if (nativeEvent.action === 'marker-press') markerPressedAt.current = Date.now();
      else if (!isEcho) onPress(toPoint(nativeEvent.coordinate));
    },
  };
}

import { viewportOf, type Camera, type Viewport } from '@/lib/mapGeometry';
import { useCallback, useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useMapFilterStore } from './mapFilter';

const PANNING_STOPPED_MS = 500;

interface ViewportControl {
  /** Where the app last sent the map. */
  camera: Camera;
  /** What the map showed when it last came to rest. */
  viewport: Viewport;
  moveTo: (camera: Camera) => void;
  onViewportChange: (viewport: Viewport) => void;
}

/** The map may never report its first view, so the app works out what each of its own moves shows. */
function expectedViewport(camera: Camera): Viewport {
  return viewportOf(camera, Dimensions.get('window'));
}

export function useViewport(): ViewportControl {
  const saved = useMapFilterStore();
  const [camera, setCamera] = useState((): Camera => {
    const { lastCentre, lastZoom } = saved.getState();
    return { centre: lastCentre, zoom: lastZoom };
  });
  const [viewport, setViewport] = useState(() => expectedViewport(camera));
  const onViewportChange = useDebouncedCallback(setViewport, PANNING_STOPPED_MS);

  const moveTo = useCallback(
    (target: Camera) => {
      onViewportChange.cancel();
      setCamera({ ...target });
      setViewport(expectedViewport(target));
    },
    [onViewportChange],
  );

  useEffect(() => {
    saved.setState({ lastCentre: viewport.centre, lastZoom: viewport.zoom });
  }, [saved, viewport]);

  return { camera, viewport, moveTo, onViewportChange };
}

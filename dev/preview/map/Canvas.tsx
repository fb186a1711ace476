import { boundsAround, type Viewport } from '@/lib/mapGeometry';
import type { CanvasProps } from '@/native';
import type { Map } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, type ReactNode } from 'react';
import { CircleMarker, MapContainer, useMapEvents } from 'react-leaflet';
import { playedFix } from '../playedPosition';
import { Backdrop } from './Backdrop';

const USER_DOT = { color: 'white', fillColor: '#2563EB', fillOpacity: 1 };

function viewportOf(map: Map): Viewport {
  const box = map.getBounds();
  const centre = { ...box.getCenter().wrap() };
  const bounds = boundsAround(
    centre,
    box.getNorth() - box.getSouth(),
    box.getEast() - box.getWest(),
  );
  return { centre, bounds, zoom: map.getZoom() };
}

function Behaviour({
  camera,
  onPress,
  onTouch,
  onViewportChange,
}: Omit<CanvasProps, 'children'>): null {
  const map = useMapEvents({
    click: ({ latlng }) => onPress({ ...latlng.wrap() }),
    dragstart: () => onTouch?.('moved'),
    move: () => onViewportChange?.(viewportOf(map)),
  });

  useEffect(() => {
    map.setView(camera.centre, camera.zoom, { animate: false });
  }, [camera, map]);
  return null;
}

export function Canvas({ children, ...props }: CanvasProps): ReactNode {
  const { centre, zoom } = props.camera;

  return (
    <MapContainer
      className="preview-map"
      center={centre}
      zoom={zoom}
      zoomSnap={0}
      zoomControl={false}
      attributionControl={false}
    >
      <Backdrop />
      <Behaviour {...props} />
      {props.showsUser && (
        <CircleMarker
          className="user-dot"
          pane="shadowPane"
          center={playedFix()}
          radius={8}
          {...USER_DOT}
        />
      )}
      {children}
    </MapContainer>
  );
}

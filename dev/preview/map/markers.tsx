import type { BubbleProps, PinProps } from '@/native';
import type { Point } from '@lorg/contract';
import { divIcon } from 'leaflet';
import { useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

interface Props extends Point, Pick<PinProps, 'onPress' | 'onDragEnd'> {
  label: string;
  width: number;
  height: number;
  children: ReactNode;
}

function DrawnMarker({
  lat,
  lng,
  label,
  width,
  height,
  onPress,
  onDragEnd,
  children,
}: Props): ReactNode {
  const [element] = useState(() =>
    Object.assign(document.createElement('div'), { className: 'marker' }),
  );
  const [icon] = useState(() =>
    divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, height],
    }),
  );

  return (
    <>
      <Marker
        position={[lat, lng]}
        icon={icon}
        title={label}
        draggable={onDragEnd !== undefined}
        autoPanOnFocus={false}
        eventHandlers={{
          click: () => onPress?.(),
          dragend: ({ target }) => onDragEnd?.({ ...target.getLatLng() }),
        }}
      />
      {createPortal(children, element)}
    </>
  );
}

export function Pin({ type, ...marker }: PinProps): ReactNode {
  return (
    <DrawnMarker
      label={type === 'lost' ? 'Red pin' : 'Green pin'}
      width={28}
      height={40}
      {...marker}
    >
      <svg viewBox="0 0 28 40">
        <path
          d="M14 1A13 13 0 0 0 1 14c0 9 13 25 13 25s13-16 13-25A13 13 0 0 0 14 1z"
          fill={`var(--${type}-marker)`}
          stroke="white"
        />
        <circle cx="14" cy="14" r="4.5" fill="white" />
      </svg>
    </DrawnMarker>
  );
}

export function Bubble({ size, ...marker }: BubbleProps): ReactNode {
  return <DrawnMarker width={size} height={size} {...marker} />;
}

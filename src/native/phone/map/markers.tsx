import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { BubbleProps, PinProps } from '../../device';
import { toPoint } from './regions';

/** Android keeps only the hue of a pin's colour, so the theme's shades would be lost. */
const PIN_COLOURS = { lost: 'red', found: 'green' };

export function Pin({ lat, lng, type, onPress, onDragEnd }: PinProps): ReactNode {
  return (
    <Marker
      testID="pin"
      coordinate={{ latitude: lat, longitude: lng }}
      pinColor={PIN_COLOURS[type]}
      draggable={onDragEnd !== undefined}
      onPress={onPress}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toPoint(nativeEvent.coordinate))}
    />
  );
}

/** Stands on its point as a pin does: Android's default, and the offset does the same on iOS. */
export function Bubble({ lat, lng, size, label, onPress, children }: BubbleProps): ReactNode {
  return (
    <Marker
      testID="bubble"
      coordinate={{ latitude: lat, longitude: lng }}
      centerOffset={{ x: 0, y: -size / 2 }}
      onPress={onPress}
    >
      {/* Android draws a picture of this view, so it needs a fixed size and must not be flattened. */}
      <View accessible aria-label={label} collapsable={false} style={{ width: size, height: size }}>
        {children}
      </View>
    </Marker>
  );
}

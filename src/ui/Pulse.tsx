import { PULSE_MS } from '@/theme';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Fades skeleton blocks in and out while their content loads. */
export function Pulse({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={fading}>
      {children}
    </Animated.View>
  );
}

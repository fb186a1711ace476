import { SHEET_SPRING } from '@/theme';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const HEIGHT_SHARE = 0.7;
const DISMISS_DRAG_POINTS = 100;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Panel({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * HEIGHT_SHARE;
  const dragged = useSharedValue(0);
  const followsFinger = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_POINTS) onClose();
      else dragged.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <Animated.View
      entering={SlideInDown}
      style={[styles.shrinks, { maxHeight, marginTop: insets.top }]}
    >
      <Animated.View style={[styles.shrinks, followsFinger]}>
        <View
          testID="sheet"
          className="shrink rounded-t-sheet border-t border-line bg-page"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pb-1 pl-4 pr-2 pt-2">
              <View className="h-1 w-12 self-center rounded-full bg-line-strong" />
              <View className="flex-row items-center">
                <Text role="heading" variant="section" className="flex-1">
                  {title}
                </Text>
                <RoundButton label="Close" icon="close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </Animated.View>
  );
}

/** Open while it is mounted. Android puts a modal outside the app's gesture root, so it has its own. */
export function BottomSheet(props: Props): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <GestureHandlerRootView>
        <Pressable aria-hidden onPress={props.onClose} className="absolute inset-0 bg-backdrop" />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.atBottom}>
          <Panel {...props} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  atBottom: { flex: 1, justifyContent: 'flex-end' },
  shrinks: { flexShrink: 1 },
});

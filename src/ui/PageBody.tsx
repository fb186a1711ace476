import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomClearance } from './useBottomClearance';

/** Keeps a field's error line, as well as the field, above the keyboard. */
const ROOM_UNDER_CARET = 64;
const TOAST_POINTS = 76;

/** A page's scrolling content. Its end clears the tab bar and a toast, and fields clear the keyboard. */
export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomClearance() + TOAST_POINTS;

  return (
    <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_CARET} keyboardShouldPersistTaps="handled">
      <View className="gap-4 px-4 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

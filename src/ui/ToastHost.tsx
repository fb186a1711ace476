import { PAGE_MARGIN, SHADOWS } from '@/theme';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { hideToast, useCurrentToast } from './toast';
import { useBottomClearance } from './useBottomClearance';

const READING_MS = 4000;
const DECIDING_MS = 7000;

export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(useBottomClearance(), keyboardHeight + PAGE_MARGIN);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function act(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="alert"
      testID="toast"
      className="absolute left-4 right-4 flex-row items-center rounded-control bg-ink pl-4 pr-2"
      style={[SHADOWS.floating, { bottom }]}
    >
      <Text variant="note" tone="page" className="flex-1 py-3">
        {message}
      </Text>
      {action && <TextButton label={action.label} tone="page" onPress={act} />}
    </View>
  );
}

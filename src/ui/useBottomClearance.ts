import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_WITH_MARGINS = 80;

/** How far up from the bottom of the screen the floating tab bar reaches. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_WITH_MARGINS;
}

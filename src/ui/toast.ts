import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from './TextButton';

interface Toast {
  message: string;
  action?: Action;
}

export const useCurrentToast = create<Toast | null>(() => null);

/** Replaces any toast that is showing. */
export function showToast(message: string, action?: Action): void {
  useCurrentToast.setState({ message, action }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useCurrentToast.setState(null, true);
}

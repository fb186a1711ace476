import { isAboutField, isGone, toCallFailure } from '@/api';
import { showToast } from '@/ui';

/** The one path for a failed call. Retry is offered only where trying again could help. */
export function announceFailure(error: unknown, retry: () => void): void {
  const { message, isWorthRetrying } = toCallFailure(error);
  showToast(message, isWorthRetrying ? { label: 'Retry', onPress: retry } : undefined);
}

/** A listing that is gone, or a pin that is abroad, is an answer, and its screen shows it. */
export function announceReadFailure(error: unknown, retry: () => void): void {
  if (!isGone(error) && !isAboutField(error, 'lat')) announceFailure(error, retry);
}

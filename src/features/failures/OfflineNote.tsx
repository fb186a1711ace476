import { useIsOnline } from '@/api';
import { Hint } from '@/ui';
import type { ReactNode } from 'react';

const OFFLINE_TEXT = 'Offline – showing last loaded listings';

interface Props {
  onRetry: () => void;
  /** What to say instead when a request fails although the phone claims a connection. */
  failedText?: string;
}

/** Retry shows only while the phone claims a connection. Otherwise reconnecting refreshes. */
export function OfflineNote({ onRetry, failedText = OFFLINE_TEXT }: Props): ReactNode {
  const isOnline = useIsOnline();
  const action = isOnline ? { label: 'Retry', onPress: onRetry } : undefined;
  return (
    <Hint
      icon="cloud-offline-outline"
      tone="caution"
      text={isOnline ? failedText : OFFLINE_TEXT}
      action={action}
    />
  );
}

import { useIsOnline } from '@/api';
import { Hint } from '@/ui';
import type { ReactNode } from 'react';

/** Retry shows only while the phone claims a connection. Otherwise reconnecting refreshes. */
export function OfflineNote({ onRetry }: { onRetry: () => void }): ReactNode {
  const action = useIsOnline() ? { label: 'Retry', onPress: onRetry } : undefined;
  return (
    <Hint
      icon="cloud-offline-outline"
      tone="caution"
      text="Offline – showing last loaded listings"
      action={action}
    />
  );
}

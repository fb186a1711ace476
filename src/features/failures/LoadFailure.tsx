import { useIsOnline } from '@/api';
import { Notice } from '@/ui';
import type { ReactNode } from 'react';

interface Props {
  /** What did not load, as in "this listing". */
  subject: string;
  onRetry: () => void;
}

export function LoadFailure({ subject, onRetry }: Props): ReactNode {
  if (!useIsOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="You are offline"
        text={`We will load ${subject} when you reconnect.`}
      />
    );
  }
  return (
    <Notice
      icon="alert-circle-outline"
      title={`Could not load ${subject}`}
      text="Check your signal and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

import { Notice, Page } from '@/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page title="Lorg">
      <Notice
        icon="alert-circle-outline"
        title="Something went wrong"
        text="Your listings and drafts are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Page>
  );
}

import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function UnknownLinkScreen(): ReactNode {
  return <Redirect href="/" />;
}

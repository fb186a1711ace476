import { useColours, type ColourRole } from '@/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

interface Props {
  label?: string;
  tone?: ColourRole;
}

export function Spinner({ label, tone = 'accent' }: Props): ReactNode {
  const colours = useColours();
  return <ActivityIndicator aria-label={label} color={colours[tone]} />;
}

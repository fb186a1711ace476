import { useColours, type ColourRole } from '@/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

interface Props {
  label?: string;
  tone?: ColourRole;
}

export function Spinner({ label, tone = 'accent' }: Props): ReactNode {
  const colours = useColours();
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      accessibilityLabel={label}
      color={colours[tone]}
    />
  );
}

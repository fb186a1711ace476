import { useColours, type ColourRole } from '@/theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourRole;
}

export function Icon({ name, size = 22, tone = 'ink' }: Props): ReactNode {
  const colours = useColours();
  return <Ionicons aria-hidden name={name} size={size} color={colours[tone]} />;
}

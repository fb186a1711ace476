import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-heavy text-display',
  title: 'font-strong text-title',
  section: 'font-strong text-section',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  note: 'font-regular text-note',
  label: 'font-strong text-label',
  small: 'font-regular text-small',
  tiny: 'font-strong text-tiny',
};

const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  faint: 'text-faint',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  lost: 'text-lost',
  found: 'text-found',
  caution: 'text-caution',
  page: 'text-page',
  white: 'text-white',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: Props): ReactNode {
  return <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}

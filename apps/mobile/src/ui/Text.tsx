import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZES = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
};

const TONES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  muted: 'text-muted',
  primary: 'text-primary',
  gold: 'text-gold',
  rise: 'text-rise',
  fall: 'text-fall',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
  'on-hero': 'text-on-hero',
  'on-hero-soft': 'text-on-hero-soft',
  'hero-from': 'text-hero-from',
};

export const MAX_TEXT_SCALE = 1.3;
const TABULAR = { fontVariant: ['tabular-nums' as const] };

export type Tone = keyof typeof TONES;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  size?: keyof typeof SIZES;
  tone?: Tone;
  strong?: boolean;
}

/** `className` is for layout. A nested Text states its own size and tone. */
export function Text({
  size = 'body',
  tone = 'ink',
  strong,
  className = '',
  ...props
}: TextProps): ReactNode {
  const weight = strong ? 'font-strong font-semibold' : 'font-regular font-normal';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={TABULAR}
      className={`${SIZES[size]} ${TONES[tone]} ${weight} ${className}`}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/use-colors';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

const VARIANTS = {
  primary: { ground: 'bg-primary', tone: 'on-primary' },
  secondary: { ground: 'bg-primary-tint', tone: 'primary' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  hero: { ground: 'bg-hero-button', tone: 'hero-from' },
} as const;

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', compact, busy, disabled, className = '' } = props;
  const { ground, tone } = VARIANTS[variant];
  const spinner = useColors()[tone];
  const shape = `${compact ? 'min-h-11' : 'min-h-12'} ${disabled ? 'opacity-40' : ''}`;
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full px-5 ${ground} ${shape} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={spinner} />}
      <Text size={compact ? 'body' : 'heading'} tone={tone} strong className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

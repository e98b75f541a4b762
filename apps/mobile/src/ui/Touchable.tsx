import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** What a screen reader says. No control compiles without it. */
  label: string;
}

/** What a button or a link does, and its words. */
export interface Action {
  label: string;
  onPress: () => void;
}

/** The base of everything that can be pressed. */
export function Touchable({ label, className = '', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}

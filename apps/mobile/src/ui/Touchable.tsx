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

/** A screen reader says all the words inside it, which a label would hide. */
export function TouchableRow({ className = '', ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}

/** The base of every other thing that can be pressed. */
export function Touchable({ label, ...props }: TouchableProps): ReactNode {
  return <TouchableRow aria-label={label} {...props} />;
}

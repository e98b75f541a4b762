import type { PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** The rest of a field under its caret, and the line of its error. */
const UNDER_CARET = 48;

export const LIST_DISMISS_MODE = 'on-drag';

export interface FormScrollProps extends ScrollViewProps {
  /** The height of what rides on the keyboard. */
  clearance: number;
}

/** Scrolls the field being typed in clear of the keyboard. An iPhone's number pad closes by drag. */
export function FormScroll({ clearance, ...props }: FormScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance + UNDER_CARET}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

export interface AboveKeyboardProps extends PropsWithChildren {
  enabled?: boolean;
  /** Padding for the home bar, which the keyboard may cover. */
  inset?: number;
  onClearance?: (clearance: number) => void;
}

export function AboveKeyboard({ inset = 0, onClearance, ...props }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardStickyView
      offset={{ opened: inset }}
      onLayout={({ nativeEvent }) => onClearance?.(nativeEvent.layout.height - inset)}
      {...props}
    />
  );
}

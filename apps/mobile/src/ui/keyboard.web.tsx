// The keyboard controller does nothing in a browser, and would bring Reanimated to the first screen.
import type { ReactNode } from 'react';
import type { AboveKeyboardProps } from './keyboard';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScroll, KeyboardAvoidingView } from 'react-native';

/** A browser cannot tell a drag from any other scroll, and would take the focus from a search. */
export const LIST_DISMISS_MODE = 'none';

export const AboveKeyboard = ({ children }: AboveKeyboardProps): ReactNode => children;

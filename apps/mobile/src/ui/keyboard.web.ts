// The keyboard controller does nothing in a browser, and would bring Reanimated to the first screen.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

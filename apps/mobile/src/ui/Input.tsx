import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/use-colors';
import { MAX_TEXT_SCALE, Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** Android opens no keyboard for a field that is focused before its sheet's window is. */
const FOCUSES_LATE = Platform.OS === 'android';
const WINDOW_FOCUS_MS = 250;

/** The bare text input that every field is built on. */
export function Input({ label, autoFocus, ref, className = '', ...props }: InputProps): ReactNode {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  useEffect(() => {
    if (!autoFocus || !FOCUSES_LATE) return undefined;
    const timer = setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  // iOS puts all of a line's spare height above the text, which sinks it in a one-line field.
  const leading = props.multiline ? '' : 'ios:leading-[0px]';
  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !FOCUSES_LATE}
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={useColors().muted}
      className={`min-w-0 text-ink ${leading} ${className}`}
      {...props}
    />
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" size="caption" tone="danger">
      {message}
    </Text>
  );
}

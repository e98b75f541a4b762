import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/use-colors';
import { MAX_TEXT_SCALE, Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** The bare text input that every field is built on. */
export function Input({ label, className = '', ...props }: InputProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={useColors().muted}
      className={`min-w-0 text-ink ${className}`}
      {...props}
    />
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" size="caption" tone="danger">
      {message}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { reasonOf } from '../core/api/reason-of';
import { AboveKeyboard } from './keyboard';
import { Text } from './Text';

const SHOWN_MS = 2_500;

const useToast = create<{ text?: string }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

/** A short confirmation that needs no answer. */
export function toast(text: string): void {
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ text: undefined }), SHOWN_MS);
}

/** For a failed change that has no form to show its reason on. */
export const toastFailure = (error: unknown): void => toast(reasonOf(error));

export function ToastHost(): ReactNode {
  const { text } = useToast();
  if (!text) return null;
  return (
    <View className="pointer-events-none absolute inset-x-6 bottom-32 items-center">
      <AboveKeyboard>
        <View role="status" className="rounded-3xl bg-ink px-4 py-2.5">
          <Text size="label" tone="on-primary">
            {text}
          </Text>
        </View>
      </AboveKeyboard>
    </View>
  );
}

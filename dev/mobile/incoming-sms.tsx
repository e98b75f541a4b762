import { http, request } from '@hecang/api-client/http';
import type { Page } from '@hecang/domain/api/page.schema';
import { codeSentSchema } from '@hecang/domain/auth/auth.schema';
import { Text } from '@hecang/mobile/src/ui/Text';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHOWN_MS = 15_000;

/** Shows a code that this device asked for as a phone would, until the next form is sent. */
export function IncomingSms(): ReactNode {
  const top = useSafeAreaInsets().top + 6;
  const [text, setText] = useState<string>();

  useEffect(() => {
    const watcher = http.interceptors.response.use((response) => {
      if (response.config.method !== 'post') return response;
      setText(undefined);
      if (codeSentSchema.safeParse(response.data).success) {
        const url = response.config.url?.startsWith('/statements') ? '/dev/mail' : '/dev/sms';
        void request<Page<{ text: string }>>({ url }).then(({ items }) => setText(items[0]?.text));
      }
      return response;
    });
    return () => http.interceptors.response.eject(watcher);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setText(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text]);

  if (!text) return null;
  return (
    <View className="pointer-events-none absolute inset-x-12 items-center" style={{ top }}>
      <Text size="caption" tone="on-primary" className="rounded-xl bg-ink px-3 py-2">
        {text}
      </Text>
    </View>
  );
}

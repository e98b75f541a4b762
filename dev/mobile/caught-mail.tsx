import { http } from '@hecang/api-client/http';
import type { Page } from '@hecang/domain/api/page.schema';
import { Text } from '@hecang/mobile/src/ui/Text';
import { TextButton } from '@hecang/mobile/src/ui/TextButton';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useDevPoll } from './dev-calls';

const MAILS_SHOWN = 3;

interface Mail {
  id: number;
  to: string;
  text: string;
  filename?: string;
}

export function CaughtMail(): ReactNode {
  const inbox = useDevPoll<Page<Mail>>('mail')?.items ?? [];
  const open = (id: number, filename: string): Promise<unknown> =>
    Linking.openURL(http.getUri({ url: `/dev/mail/${id}/${encodeURIComponent(filename)}` }));
  return (
    <View className="gap-1">
      <Text strong>{inbox.length > 0 ? '邮件' : '邮件（还没有）'}</Text>
      {inbox.slice(0, MAILS_SHOWN).map(({ id, to, text, filename }) => (
        <View key={id} className="items-start">
          <Text size="label" tone="secondary" selectable>
            {`${to} ${text}`}
          </Text>
          {filename !== undefined && (
            <TextButton label="下载附件" onPress={() => open(id, filename)} />
          )}
        </View>
      ))}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../ui/Caption';
import { FieldError } from '../ui/Input';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { AttachedOrder } from './attached-order';
import { deliverLine, discardLine, type ChatLine } from './outgoing-messages';

const BUBBLE = 'max-w-full rounded-2xl px-3.5 py-2.5';

function OwnBubble({ line }: { line: ChatLine }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  return (
    <View className="items-end gap-1">
      {line.orderId !== null && (
        <AttachedOrder id={line.orderId} className="max-w-full rounded-2xl bg-card" />
      )}
      <View className={`${BUBBLE} rounded-br bg-primary`}>
        <Text tone="on-primary" selectable>
          {line.text}
        </Text>
      </View>
      {line.failure !== undefined && (
        <View className="items-end">
          <FieldError message={line.failure} />
          <View className="-my-1.5 flex-row gap-3">
            <TextButton label={t('discard')} tone="muted" onPress={() => discardLine(line)} />
            <TextButton label={t('resend')} onPress={() => deliverLine(line)} />
          </View>
        </View>
      )}
    </View>
  );
}

/** An answer from the FAQ has its question on the first line. */
function AutomaticAnswer({ text }: { text: string }): ReactNode {
  const answerAt = text.indexOf('\n') + 1;
  return (
    <Text selectable>
      <Text strong>{text.slice(0, answerAt)}</Text>
      {text.slice(answerAt)}
    </Text>
  );
}

/** The library starts every row at one side, so a note needs the row's width to be centred. */
function SystemNote({ text, width }: { text: string; width: number }): ReactNode {
  return (
    <View className="items-center" style={{ width }}>
      <View className="max-w-full rounded-xl bg-rule px-2.5 py-0.5">
        <Text size="caption" tone="secondary" className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function MessageBubble({ line, rowWidth }: { line: ChatLine; rowWidth: number }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  if (line.sender === 'investor') return <OwnBubble line={line} />;
  if (line.sender === 'system') return <SystemNote text={line.text} width={rowWidth} />;
  return (
    <View className="items-start gap-1">
      <Caption>{line.sender === 'auto' ? t('auto') : t('agent', { name: line.agentName })}</Caption>
      <View className={`${BUBBLE} rounded-tl bg-card`}>
        {line.sender === 'auto' ? (
          <AutomaticAnswer text={line.text} />
        ) : (
          <Text selectable>{line.text}</Text>
        )}
      </View>
    </View>
  );
}

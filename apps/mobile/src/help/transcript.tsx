import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { SupportMessage } from '@hecang/domain/support/chat.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { useColors } from '../theme/use-colors';
import { TextButton } from '../ui/TextButton';
import { ChatWelcome } from './chat-welcome';
import { MessageBubble } from './message-bubble';
import { sendMessage, useChatLines, type ChatLine } from './outgoing-messages';

const INVESTOR = { id: 'investor' };
/** The list is upside down, so this puts a short chat at the top. */
const FROM_TOP = { flexGrow: 1, justifyContent: 'flex-end' } as const;
/** What the library leaves at the start of a row. */
const ROW_MARGIN = 20;

const messageOf = (line: ChatLine): MessageType.Custom => ({
  type: 'custom',
  id: line.id,
  author: { id: line.sender },
  createdAt: Date.parse(line.createdAt),
  status: line.sending ? 'sending' : undefined,
  metadata: line,
});

function useChatTheme(): Theme {
  const { page, muted } = useColors();
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: page },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { color: muted, fontSize: 12, marginBottom: -20 },
    },
    icons: { sendingIcon: () => <ActivityIndicator size={12} color={muted} /> },
  };
}

interface TranscriptProps {
  stored: SupportMessage[];
  /** Absent once the first message is here. */
  loadEarlier?: () => Promise<unknown>;
}

/** The screen's own footer holds the input, and keeps it above the keyboard. */
export default function Transcript({ stored, loadEarlier }: TranscriptProps): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const today = useToday();
  const [rowWidth, setRowWidth] = useState(0);
  const top = loadEarlier ? (
    <TextButton label={t('earlier')} onPress={() => loadEarlier()} />
  ) : (
    <ChatWelcome />
  );
  return (
    <View
      className="-mx-4 flex-1"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width - 2 * ROW_MARGIN)}
    >
      <Chat
        user={INVESTOR}
        theme={useChatTheme()}
        messages={useChatLines(stored).map(messageOf)}
        renderBubble={({ message }) => (
          <MessageBubble line={message.metadata as ChatLine} rowWidth={rowWidth} />
        )}
        customDateHeaderText={(at) => formatMoment(new Date(at), today)}
        customBottomComponent={() => null}
        onSendPress={({ text }) => sendMessage(text)}
        onEndReached={async () => void (await loadEarlier?.())}
        isLastPage={!loadEarlier}
        flatListProps={{
          ListEmptyComponent: null,
          ListFooterComponent: top,
          contentContainerStyle: FROM_TOP,
          keyboardShouldPersistTaps: 'handled',
        }}
      />
    </View>
  );
}

import { MAX_MESSAGE_LENGTH } from '@hecang/domain/support/chat.schema';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { LeaveGuard } from '../ui/LeaveGuard';
import { AttachedOrder } from './attached-order';
import { sendMessage } from './outgoing-messages';

/** The order goes with the first message. */
export function Composer({ orderId }: { orderId?: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const [typed, setTyped] = useState('');
  const [attached, setAttached] = useState(orderId || null);
  const text = typed.trim();

  function send(): void {
    if (!text) return;
    sendMessage(text, attached);
    setTyped('');
    setAttached(null);
  }

  return (
    <>
      <LeaveGuard when={text !== ''} />
      {attached !== null && (
        <View className="flex-row items-center rounded-xl bg-page">
          <AttachedOrder id={attached} className="flex-1" />
          <IconButton
            icon={X}
            size={18}
            tone="muted"
            label={t('detach')}
            onPress={() => setAttached(null)}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          label={t('message')}
          placeholder={t('placeholder')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          // A browser's text area neither grows nor submits on Enter.
          {...(Platform.OS === 'web'
            ? { blurOnSubmit: false }
            : { multiline: true, submitBehavior: 'submit' })}
          className="max-h-28 min-h-11 flex-1 rounded-[22px] bg-page px-4 py-2.5 font-regular text-body"
        />
        <Button label={t('send')} compact disabled={!text} onPress={send} />
      </View>
    </>
  );
}

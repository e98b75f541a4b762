import { answerChat, getListChatMessagesQueryKey } from '@hecang/api-client/desk';
import { MAX_MESSAGE_LENGTH } from '@hecang/domain/support/chat.schema';
import { useQueryClient } from '@tanstack/react-query';
import { Button, Flex, Input, Typography } from 'antd';
import { useState, useTransition, type KeyboardEvent, type ReactNode } from 'react';
import { failureText } from '../ui/format';
import { useIsPhone } from '../ui/use-media';
import { useDraft } from './use-draft';

export function ReplyBox({ userId }: { userId: string }): ReactNode {
  const queryClient = useQueryClient();
  const [draft, edit] = useDraft(userId);
  const isPhone = useIsPhone();
  const [failure, setFailure] = useState<string>();
  // Not a mutation, which would read the investor's whole record again after every line.
  const [sending, startSending] = useTransition();

  function send(): void {
    if (sending || !draft.text.trim()) return;
    setFailure(undefined);
    startSending(async () => {
      try {
        await answerChat(userId, draft);
        edit('');
        void queryClient.invalidateQueries({ queryKey: getListChatMessagesQueryKey(userId) });
      } catch (error) {
        setFailure(failureText(error));
      }
    });
  }

  function onPressEnter(event: KeyboardEvent): void {
    if (event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Flex vertical gap={8}>
      <Input.TextArea
        aria-label="回复内容"
        placeholder="输入回复"
        autoFocus
        autoSize={{ minRows: isPhone ? 1 : 3, maxRows: 6 }}
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={sending}
        value={draft.text}
        onChange={(event) => edit(event.target.value)}
        onPressEnter={onPressEnter}
      />
      <Flex align="center" justify="space-between" gap={8}>
        <Typography.Text role="status" type={failure ? 'danger' : 'secondary'}>
          {failure ?? (!isPhone && 'Enter 发送，Shift + Enter 换行')}
        </Typography.Text>
        <Button type="primary" loading={sending} onClick={send}>
          {failure ? '重新发送' : '发送'}
        </Button>
      </Flex>
    </Flex>
  );
}

import { answerChat, getListChatMessagesQueryKey } from '@hecang/api-client/desk';
import { MAX_MESSAGE_LENGTH, type Reply } from '@hecang/domain/support/chat.schema';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { Button, Flex, Input, Typography } from 'antd';
import { useState, useTransition, type KeyboardEvent, type ReactNode } from 'react';
import { failureText } from '../ui/format';

// Browsers have no `randomUUID` on plain HTTP.
const newClientId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

/** In the query cache a draft outlives a switch of chats, and ends at sign-out. */
function useDraft(userId: string): [Reply, (text: string) => void] {
  const queryKey = ['draft', userId];
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(
    useQuery<Reply>({ queryKey, queryFn: skipToken, gcTime: Infinity }).data ?? { text: '' },
  );
  function edit(text: string): void {
    const edited = { text, clientId: newClientId() };
    setDraft(edited);
    queryClient.setQueryData(queryKey, edited);
  }
  return [draft, edit];
}

export function ReplyBox({ userId }: { userId: string }): ReactNode {
  const queryClient = useQueryClient();
  const [draft, edit] = useDraft(userId);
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
        autoFocus
        autoSize={{ minRows: 3, maxRows: 6 }}
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={sending}
        value={draft.text}
        onChange={(event) => edit(event.target.value)}
        onPressEnter={onPressEnter}
      />
      <Flex align="center" justify="space-between">
        <Typography.Text role="status" type={failure ? 'danger' : 'secondary'}>
          {failure ?? 'Enter 发送，Shift + Enter 换行'}
        </Typography.Text>
        <Button type="primary" loading={sending} onClick={send}>
          {failure ? '重新发送' : '发送'}
        </Button>
      </Flex>
    </Flex>
  );
}

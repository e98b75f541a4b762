import { getListDeskChatsQueryKey, listDeskChats } from '@hecang/api-client/desk';
import type { DeskChat, DeskQuery } from '@hecang/domain/support/chat.schema';
import { Badge, Button, Collapse, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useSignedInStaff } from '../session/signed-in-staff';
import { timeText } from '../ui/format';
import { Loaded } from '../ui/loaded';
import { Caption } from '../ui/noted';
import { useGrowingList } from './use-growing-list';

interface Props {
  selectedId: string | null;
  onSelect: (userId: string) => void;
}

function ChatButton({ chat, selectedId, onSelect }: Props & { chat: DeskChat }): ReactNode {
  const selected = chat.userId === selectedId;
  return (
    <Button
      block
      color={selected ? 'primary' : 'default'}
      variant={selected ? 'filled' : 'text'}
      aria-current={selected}
      style={{ height: 'auto', padding: 8, justifyContent: 'space-between' }}
      onClick={() => onSelect(chat.userId)}
    >
      <Flex vertical align="start">
        {chat.nickname}
        <Caption>
          {timeText(chat.statusSince).slice(5)} {chat.agentName}
        </Caption>
      </Flex>
      {chat.status === 'active' && chat.awaitsReply && <Badge count="待回复" />}
    </Button>
  );
}

function Chats({ filter, ...selection }: Props & { filter: DeskQuery }): ReactNode {
  const query = useGrowingList(getListDeskChatsQueryKey(filter), (cursor) =>
    listDeskChats({ ...filter, cursor }),
  );
  return (
    <Loaded query={query}>
      {(chats) => (
        <Flex vertical gap={2}>
          {chats.length === 0 && (
            <Typography.Text type="secondary" style={{ padding: '0 8px' }}>
              暂无会话
            </Typography.Text>
          )}
          {chats.map((chat) => (
            <ChatButton key={chat.userId} chat={chat} {...selection} />
          ))}
          {query.hasNextPage && (
            <Button type="link" onClick={() => query.fetchNextPage()}>
              显示更多
            </Button>
          )}
        </Flex>
      )}
    </Loaded>
  );
}

export function ChatList(selection: Props): ReactNode {
  const lists: Record<string, DeskQuery> = {
    我的会话: { status: 'active', agentId: useSignedInStaff().id },
    排队中: { status: 'waiting' },
    全部接待中: { status: 'active' },
    已结束: { status: 'closed' },
  };
  return (
    <Collapse
      ghost
      destroyOnHidden
      defaultActiveKey={['我的会话', '排队中']}
      styles={{ header: { padding: '8px 4px', fontWeight: 600 }, body: { padding: '0 0 8px' } }}
      items={Object.entries(lists).map(([label, filter]) => ({
        key: label,
        label,
        children: <Chats filter={filter} {...selection} />,
      }))}
    />
  );
}

import { getListChatMessagesQueryKey, listChatMessages } from '@hecang/api-client/desk';
import { useGetInvestorOrder } from '@hecang/api-client/investor-record';
import type { SupportMessage } from '@hecang/domain/support/chat.schema';
import { Button, Divider, Flex, theme, Typography } from 'antd';
import type { ReactNode } from 'react';
import { OrderBrief } from '../investors/order-parts';
import { timeText } from '../ui/format';
import { Loaded } from '../ui/loaded';
import { Caption } from '../ui/noted';
import { useGrowingList } from './use-growing-list';

const SENDERS = { investor: '投资者', auto: '自动回复', agent: '客服' };

function AttachedOrder({ userId, orderId }: { userId: string; orderId: string }): ReactNode {
  return (
    <div style={{ width: 240, maxWidth: '100%' }}>
      <Loaded query={useGetInvestorOrder(userId, orderId)}>
        {(order) => <OrderBrief {...order} />}
      </Loaded>
      <Divider size="small" />
    </div>
  );
}

function Bubble({ userId, message }: { userId: string; message: SupportMessage }): ReactNode {
  const { token } = theme.useToken();
  const { sender, agentName, text, orderId, createdAt } = message;
  if (sender === 'system') {
    return (
      <Typography.Text type="secondary" style={{ alignSelf: 'center', fontSize: 12 }}>
        {text}
      </Typography.Text>
    );
  }
  const incoming = sender === 'investor';
  const bubble = {
    maxWidth: '85%',
    padding: '8px 12px',
    borderRadius: token.borderRadiusLG,
    background: sender === 'agent' ? token.colorPrimary : token.colorBgContainer,
    color: sender === 'agent' ? token.colorTextLightSolid : token.colorText,
    whiteSpace: 'pre-wrap',
    overflowWrap: 'anywhere',
  } as const;
  return (
    <Flex vertical gap={2} align={incoming ? 'start' : 'end'}>
      <Caption>
        {agentName ?? SENDERS[sender]} · {timeText(createdAt)}
      </Caption>
      <div style={bubble}>
        {orderId && <AttachedOrder userId={userId} orderId={orderId} />}
        {text}
      </div>
    </Flex>
  );
}

export function Transcript({ userId }: { userId: string }): ReactNode {
  const { token } = theme.useToken();
  const query = useGrowingList(getListChatMessagesQueryKey(userId), (cursor) =>
    listChatMessages(userId, { cursor }),
  );
  // A reversed column stays scrolled to its newest message.
  const log = {
    flex: '1 1 0',
    flexDirection: 'column-reverse',
    overflowY: 'auto',
    padding: 12,
    borderRadius: token.borderRadius,
    background: token.colorBgLayout,
  } as const;
  return (
    <Flex role="log" aria-label="会话记录" tabIndex={0} gap={12} style={log}>
      <Loaded query={query}>
        {(messages) =>
          messages.map((message) => <Bubble key={message.id} userId={userId} message={message} />)
        }
      </Loaded>
      {query.hasNextPage && (
        <Button type="link" onClick={() => query.fetchNextPage()}>
          查看更早的消息
        </Button>
      )}
    </Flex>
  );
}

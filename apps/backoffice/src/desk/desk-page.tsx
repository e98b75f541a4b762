import { Card, Empty, Flex } from 'antd';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { Page } from '../ui/page';
import { ChatList } from './chat-list';
import { Conversation } from './conversation';
import { InvestorAside } from './investor-aside';

const pane = { body: { height: '100%', padding: 16, overflowY: 'auto' } } as const;

export default function DeskPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const userId = params.get('chat');
  return (
    <Page title="在线客服">
      <Flex gap={12} style={{ height: 'calc(100vh - 150px)', minHeight: 420 }}>
        <Card styles={pane} style={{ flex: '0 0 max(21%, 210px)' }}>
          <ChatList selectedId={userId} onSelect={(chat) => setParams({ chat })} />
        </Card>
        <Card styles={pane} style={{ flex: 1, minWidth: 300 }}>
          {userId ? (
            <Conversation key={userId} userId={userId} />
          ) : (
            <Empty
              image={Empty.PRESENTED_IMAGE_SIMPLE}
              description="从左侧选择一个会话"
              style={{ marginTop: '25vh' }}
            />
          )}
        </Card>
        {userId && (
          <Card styles={pane} style={{ flex: '0 0 26%' }}>
            <InvestorAside userId={userId} />
          </Card>
        )}
      </Flex>
    </Page>
  );
}

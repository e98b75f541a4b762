import { Button, Card, Empty } from 'antd';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { Page } from '../ui/page';
import { useIsWide } from '../ui/use-media';
import { ChatList } from './chat-list';
import { Conversation } from './conversation';
import { InvestorAside } from './investor-aside';

const pane = { body: { height: '100%', padding: 16, overflowY: 'auto' } } as const;
/** Leaves the top of the investor's record in sight below. */
const NEARLY_FULL = { height: 'max(420px, 100dvh - 176px)' };

export default function DeskPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const userId = params.get('chat');
  const isWide = useIsWide();
  const showsList = isWide || !userId;
  const back = (
    <Button icon={<ChevronLeft size={16} />} onClick={() => setParams({})}>
      全部会话
    </Button>
  );
  return (
    <Page title="在线客服" actions={!showsList && back}>
      <div className="desk">
        {showsList && (
          <Card styles={pane}>
            <ChatList selectedId={userId} onSelect={(chat) => setParams({ chat })} />
          </Card>
        )}
        {userId && (
          <>
            <Card styles={pane} style={isWide ? undefined : NEARLY_FULL}>
              <Conversation key={userId} userId={userId} />
            </Card>
            <Card styles={pane}>
              <InvestorAside userId={userId} />
            </Card>
          </>
        )}
        {!userId && isWide && (
          <Card style={{ alignContent: 'center' }}>
            <Empty image={Empty.PRESENTED_IMAGE_SIMPLE} description="从左侧选择一个会话" />
          </Card>
        )}
      </div>
    </Page>
  );
}

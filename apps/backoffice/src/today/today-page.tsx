import type { WorkQueue } from '@hecang/domain/staff/overview.schema';
import { Card, Flex, Statistic, theme } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useHasRole, useSignedInStaff } from '../session/signed-in-staff';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Operations } from './operations';
import { useWorkQueues } from './use-work-queues';

const grid = { display: 'grid', gap: 16, gridTemplateColumns: 'repeat(4, 1fr)' };

function QueueCard({ title, count, page }: WorkQueue): ReactNode {
  const { token } = theme.useToken();
  const content = { fontWeight: 600, color: count > 0 ? token.colorError : token.colorText };
  return (
    <Card styles={{ body: { paddingBlock: 16 } }}>
      <Flex align="end" justify="space-between">
        <Statistic title={title} value={count} styles={{ content }} />
        {count > 0 && page !== 'today' && (
          <Link to={`/${page}`} aria-label={`去处理 ${title}`}>
            去处理
          </Link>
        )}
      </Flex>
    </Card>
  );
}

export default function TodayPage(): ReactNode {
  const queues = useWorkQueues();
  const waiting = queues.data?.reduce((total, { count }) => total + count, 0);
  const summary = waiting ? `有 ${waiting} 项待处理。` : '目前没有排队的事项。';
  const { name } = useSignedInStaff();
  return (
    <Page title="今日" hint={`${name}，你好。${queues.data ? summary : ''}`}>
      <Loaded query={queues}>
        {(items) => (
          <div style={grid}>
            {items.map((queue) => (
              <QueueCard key={queue.title} {...queue} />
            ))}
          </div>
        )}
      </Loaded>
      {useHasRole('operations') && <Operations />}
    </Page>
  );
}

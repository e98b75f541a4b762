import type { WorkQueue } from '@hecang/domain/staff/overview.schema';
import { Card, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useHasRole, useSignedInStaff } from '../session/signed-in-staff';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Operations } from './operations';
import { useWorkQueues } from './use-work-queues';

const TILE = {
  root: { height: '100%' },
  body: { height: '100%', paddingBlock: 14, display: 'grid', alignContent: 'space-between' },
};

function QueueCard({ title, count, page }: WorkQueue): ReactNode {
  const hasPage = count > 0 && page !== 'today';
  return (
    <Card hoverable={hasPage} styles={TILE}>
      <Typography.Text type="secondary">{title}</Typography.Text>
      <Flex align="baseline" justify="space-between">
        <Typography.Text strong type={count > 0 ? 'danger' : undefined} style={{ fontSize: 22 }}>
          {count}
        </Typography.Text>
        {hasPage && (
          <Link className="whole-card" to={`/${page}`} aria-label={`去处理 ${title}`}>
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
      <Loaded framed query={queues}>
        {(items) => (
          <div className="tiles">
            {items.map((queue) => (
              <QueueCard key={queue.title} {...queue} />
            ))}
          </div>
        )}
      </Loaded>
      {useHasRole('operations') && queues.data && <Operations />}
    </Page>
  );
}

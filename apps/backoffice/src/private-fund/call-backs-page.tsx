import {
  getListAllSubscriptionsQueryKey,
  listAllSubscriptions,
} from '@hecang/api-client/call-back';
import { SUBSCRIPTION_STATUS_NAMES as NAMES } from '@hecang/domain/private-fund/subscription.rules';
import {
  SUBSCRIPTION_STATUSES,
  type Subscription,
  type SubscriptionStatus,
} from '@hecang/domain/private-fund/subscription.schema';
import { Button, Card, Tabs, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { Noted } from '../market/noted';
import { ROW_BUTTON } from '../ui/action-button';
import { moneyText, timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { CallDialog } from './call-dialog';

const TABS = SUBSCRIPTION_STATUSES.map((key) => ({ key, label: NAMES[key] }));

const FINISHED = { title: '结束时间', dataIndex: 'finishedAt' };
const DEADLINES: Partial<Record<SubscriptionStatus, typeof FINISHED>> = {
  cooling: { title: '冷静期至', dataIndex: 'coolingEndsAt' },
  awaitingCall: { title: '回访期限', dataIndex: 'lapsesAt' },
};

const columnsFor = (
  status: SubscriptionStatus,
  open: (request: Subscription) => void,
): TableColumnsType<Subscription> => [
  { title: '编号', dataIndex: 'id' },
  { title: '投资者', dataIndex: 'userId', render: (id: string) => <InvestorLink id={id} /> },
  { title: '产品', render: (_, row) => <Noted note={row.fundCode}>{row.fundName}</Noted> },
  { title: '金额', dataIndex: 'amount', align: 'right', render: moneyText },
  { title: '申请时间', dataIndex: 'createdAt', align: 'center', render: timeText },
  { ...(DEADLINES[status] ?? FINISHED), align: 'center', render: timeText },
  { title: '订单号', dataIndex: 'orderId', hidden: status !== 'ordered' },
  { title: '原因', dataIndex: 'reason', hidden: status !== 'failed' },
  {
    title: '操作',
    align: 'center',
    width: 100,
    hidden: status === 'cooling' || status === 'withdrawn',
    render: (_, row) => (
      <Button {...ROW_BUTTON} onClick={() => open(row)}>
        {status === 'awaitingCall' ? '回访' : '回访记录'}
      </Button>
    ),
  },
];

export default function CallBacksPage(): ReactNode {
  const [status, setStatus] = useState<SubscriptionStatus>('awaitingCall');
  const [opened, setOpened] = useState<Subscription>();
  return (
    <Page
      title="私募回访"
      hint="24 小时冷静期过后才能回访。申请后 7 天仍未确认的，自动失效并解冻资金。"
    >
      <Card styles={{ body: { paddingTop: 8 } }}>
        <Tabs
          items={TABS}
          activeKey={status}
          onChange={(key) => setStatus(key as SubscriptionStatus)}
        />
        <PagedTable
          queryKey={getListAllSubscriptionsQueryKey({ status })}
          load={(cursor) => listAllSubscriptions({ status, cursor })}
          columns={columnsFor(status, setOpened)}
          empty={`没有${NAMES[status]}的申请`}
        />
      </Card>
      {opened && <CallDialog request={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}

import {
  getListAllSubscriptionsQueryKey,
  listAllSubscriptions,
} from '@hecang/api-client/call-back';
import { SUBSCRIPTION_STATUS_NAMES } from '@hecang/domain/private-fund/subscription.rules';
import type {
  Subscription,
  SubscriptionStatus,
} from '@hecang/domain/private-fund/subscription.schema';
import { Button, Card, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn } from '../ui/data-table';
import { Choice, Filters } from '../ui/filters';
import { moneyText, timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Noted } from '../ui/noted';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { CallDialog } from './call-dialog';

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
  { title: '申请时间', dataIndex: 'createdAt', render: timeText },
  { ...(DEADLINES[status] ?? FINISHED), render: timeText },
  { title: '订单号', dataIndex: 'orderId', hidden: status !== 'ordered' },
  { title: '原因', dataIndex: 'reason', hidden: status !== 'failed' },
  {
    ...actionsColumn<Subscription>(100, (row) => (
      <Button {...ROW_BUTTON} onClick={() => open(row)}>
        {status === 'awaitingCall' ? '回访' : '回访记录'}
      </Button>
    )),
    hidden: status === 'cooling' || status === 'withdrawn',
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
      <Card>
        <Filters>
          <Choice
            label="申请状态"
            names={SUBSCRIPTION_STATUS_NAMES}
            value={status}
            onChange={setStatus}
          />
        </Filters>
        <PagedTable
          queryKey={getListAllSubscriptionsQueryKey({ status })}
          load={(cursor) => listAllSubscriptions({ status, cursor })}
          columns={columnsFor(status, setOpened)}
          empty={`没有${SUBSCRIPTION_STATUS_NAMES[status]}的申请`}
        />
      </Card>
      {opened && <CallDialog request={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}

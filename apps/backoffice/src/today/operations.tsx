import { useGetOperationsOverview } from '@hecang/api-client/overview';
import type { AwaitedNav } from '@hecang/domain/staff/overview.schema';
import { Alert, Card, Flex, Table, Typography, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Loaded } from '../ui/loaded';
import { AwaitedIncomesCard } from './awaited-incomes-card';
import { DayRunsCard } from './day-runs-card';
import { OverpaymentsCard } from './overpayments-card';
import { ReconciliationCard } from './reconciliation-card';
import { TransfersCard } from './transfers-card';
import { REFRESH_MS } from './use-work-queues';

const navColumns: TableColumnsType<AwaitedNav> = [
  { title: '基金', render: (_, nav) => `${nav.fundName}（${nav.fundCode}）` },
  { title: '净值日期', dataIndex: 'date' },
  { title: '等待的订单', dataIndex: 'orderCount' },
  { title: '原因', render: (_, { flagged }) => (flagged ? '净值异常，等待核对' : '尚未导入') },
  {
    title: '操作',
    width: 120,
    render: (_, { flagged }) =>
      flagged ? <Link to="/flagged-navs">去核对</Link> : <Link to="/import">导入净值</Link>,
  },
];

function AwaitedNavsCard({ navs }: { navs: AwaitedNav[] }): ReactNode {
  const note = (
    <Typography.Text type="secondary">净值到位后自动确认，等待五个交易日后订单失败</Typography.Text>
  );
  return (
    <Card title="订单在等待的净值" extra={note}>
      <Table
        rowKey={(nav) => nav.fundCode + nav.date}
        size="middle"
        pagination={{ hideOnSinglePage: true }}
        locale={{
          emptyText: <Typography.Text type="secondary">没有订单在等待净值</Typography.Text>,
        }}
        columns={navColumns}
        dataSource={navs}
      />
    </Card>
  );
}

export function Operations(): ReactNode {
  return (
    <Loaded query={useGetOperationsOverview({ query: { refetchInterval: REFRESH_MS } })}>
      {({ now, runs, reconciliation, awaitedNavs, awaitedIncomes, calendarEndsOn }) => (
        <>
          {calendarEndsOn && (
            <Alert
              type="warning"
              showIcon
              title={`交易日历只到 ${calendarEndsOn}，之后的交易都会被拒绝。`}
              action={<Link to="/import">导入下一年的休市日</Link>}
            />
          )}
          <Flex gap={16}>
            <DayRunsCard now={now} runs={runs} />
            <ReconciliationCard latest={reconciliation} />
          </Flex>
          <AwaitedNavsCard navs={awaitedNavs} />
          <AwaitedIncomesCard incomes={awaitedIncomes} />
          <TransfersCard />
          <OverpaymentsCard />
        </>
      )}
    </Loaded>
  );
}

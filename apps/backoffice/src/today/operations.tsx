import { useGetOperationsOverview } from '@hecang/api-client/overview';
import { Alert } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Loaded } from '../ui/loaded';
import { AwaitedIncomesCard } from './awaited-incomes-card';
import { AwaitedNavsCard } from './awaited-navs-card';
import { DayRunsCard } from './day-runs-card';
import { OverpaymentsCard } from './overpayments-card';
import { ReconciliationCard } from './reconciliation-card';
import { TransfersCard } from './transfers-card';
import { REFRESH_MS } from './use-work-queues';

export function Operations(): ReactNode {
  return (
    <Loaded framed query={useGetOperationsOverview({ query: { refetchInterval: REFRESH_MS } })}>
      {({ now, runs, reconciliation, awaitedNavs, awaitedIncomes, calendarEndsOn }) => (
        <>
          {calendarEndsOn && (
            <Alert
              type="warning"
              showIcon
              title={`交易日历只到 ${calendarEndsOn}，之后的交易都会被拒绝。`}
              description={<Link to="/import">导入下一年的休市日</Link>}
            />
          )}
          <div className="halves" style={{ rowGap: 16 }}>
            <DayRunsCard now={now} runs={runs} />
            <ReconciliationCard latest={reconciliation} />
          </div>
          <AwaitedNavsCard navs={awaitedNavs} />
          <AwaitedIncomesCard incomes={awaitedIncomes} />
          <TransfersCard />
          <OverpaymentsCard />
        </>
      )}
    </Loaded>
  );
}

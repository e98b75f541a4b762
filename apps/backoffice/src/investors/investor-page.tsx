import {
  getListInvestorLedgerQueryKey,
  getListInvestorOrdersQueryKey,
  listInvestorLedger,
  listInvestorOrders,
  useGetInvestor,
} from '@hecang/api-client/investor-record';
import type { LedgerLine } from '@hecang/domain/staff/investor.schema';
import { Card, Tabs, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { moneyText, orUnknown, timeText } from '../ui/format';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { InvestorActions } from './investor-actions';
import { InvestorAlerts, InvestorProfile } from './investor-profile';
import { orderColumns } from './order-parts';

const ledgerColumns: TableColumnsType<LedgerLine> = [
  { title: '时间', dataIndex: 'postedAt', render: timeText },
  { title: '类型', dataIndex: 'kind' },
  { title: '资金流向', render: (_, line) => `${line.fromAccount} → ${line.toAccount}` },
  { title: '摘要', dataIndex: 'memo', render: orUnknown },
  { title: '关联单号', dataIndex: 'reference' },
  { title: '金额', dataIndex: 'amount', align: 'right', render: moneyText },
];

function Records({ id }: { id: string }): ReactNode {
  const orders = (
    <PagedTable
      queryKey={getListInvestorOrdersQueryKey(id)}
      load={(cursor) => listInvestorOrders(id, { cursor })}
      columns={orderColumns}
      empty="没有交易记录"
    />
  );
  const ledger = (
    <PagedTable
      queryKey={getListInvestorLedgerQueryKey(id)}
      load={(cursor) => listInvestorLedger(id, { cursor })}
      columns={ledgerColumns}
      empty="没有资金流水"
    />
  );
  return (
    <Card styles={{ body: { paddingTop: 8 } }}>
      <Tabs
        items={[
          { key: 'orders', label: '交易记录', children: orders },
          { key: 'ledger', label: '资金流水', children: ledger },
        ]}
      />
    </Card>
  );
}

export default function InvestorPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useGetInvestor(id);
  const { data: found } = query;
  return (
    <Page
      title={found?.realName ?? '投资者资料'}
      hint={found ? `客户号 ${id} · 昵称 ${found.nickname}` : `客户号 ${id}`}
      actions={found && <InvestorActions {...found} />}
    >
      <Loaded framed query={query}>
        {(investor) => (
          <>
            <InvestorAlerts {...investor} />
            <InvestorProfile {...investor} />
            <Records id={id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

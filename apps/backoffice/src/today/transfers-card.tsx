import {
  chaseTransfer,
  getListUnknownTransfersQueryKey,
  listUnknownTransfers,
} from '@hecang/api-client/overview';
import type { UnknownTransfer } from '@hecang/domain/staff/overview.schema';
import { Typography, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton, ROW_BUTTON } from '../ui/action-button';
import { actionsColumn } from '../ui/data-table';
import { moneyText, timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { PagedTable } from '../ui/paged-table';
import { REFRESH_MS } from './use-work-queues';
import { WorkCard } from './work-card';

const DIRECTIONS = { debit: '扣款', credit: '付款' };

const columns: TableColumnsType<UnknownTransfer> = [
  { title: '发起时间', dataIndex: 'createdAt', render: timeText },
  { title: '客户号', render: (_, { userId }) => <InvestorLink id={userId} /> },
  { title: '方向', render: (_, { direction }) => DIRECTIONS[direction] },
  { title: '金额', dataIndex: 'amount', align: 'right', render: moneyText },
  {
    title: '银行参考号',
    render: (_, { reference }) => <Typography.Text copyable>{reference}</Typography.Text>,
  },
  { title: '已尝试', width: 64, render: (_, { attempts }) => `${attempts} 次` },
  actionsColumn(120, ({ id }) => (
    <ActionButton {...ROW_BUTTON} done="已向银行查询" action={() => chaseTransfer(id)}>
      向银行查询
    </ActionButton>
  )),
];

export function TransfersCard(): ReactNode {
  return (
    <WorkCard title="结果未知的转账" note="系统按原参考号持续查询，不会重复扣款或付款。">
      <PagedTable
        queryKey={getListUnknownTransfersQueryKey()}
        load={(cursor) => listUnknownTransfers({ cursor })}
        refetchInterval={REFRESH_MS}
        columns={columns}
        empty="每笔转账都已有结果"
      />
    </WorkCard>
  );
}

import {
  closeOverpayment,
  getListOverpaymentsQueryKey,
  listOverpayments,
} from '@hecang/api-client/overview';
import { withThousands } from '@hecang/domain/number/decimal';
import type { Overpayment } from '@hecang/domain/staff/overview.schema';
import type { TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn } from '../ui/data-table';
import { moneyText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { PagedTable } from '../ui/paged-table';
import { ReasonDialog } from '../ui/reason-dialog';
import { REFRESH_MS } from './use-work-queues';
import { WorkCard } from './work-card';

const columns: TableColumnsType<Overpayment> = [
  { title: '客户号', render: (_, { userId }) => <InvestorLink id={userId} /> },
  { title: '订单号', dataIndex: 'orderId' },
  { title: '基金', render: (_, { fundName, fundCode }) => `${fundName}（${fundCode}）` },
  { title: '折算日', dataIndex: 'splitDate' },
  { title: '多卖份额', align: 'right', render: (_, { units }) => withThousands(units) },
  { title: '多付金额', dataIndex: 'amount', align: 'right', render: moneyText },
  actionsColumn(120, ({ id }) => (
    <ReasonDialog
      label="了结"
      button={ROW_BUTTON}
      done="已了结"
      consequence="请写明款项已追回还是已核销。了结只记入审计日志，不会改动投资者的账户。"
      onSubmit={(reason) => closeOverpayment(id, reason)}
    />
  )),
];

export function OverpaymentsCard(): ReactNode {
  return (
    <WorkCard title="多付的赎回款" note="份额折算补录前已经卖出，剩余份额不够抵扣。">
      <PagedTable
        queryKey={getListOverpaymentsQueryKey()}
        load={(cursor) => listOverpayments({ cursor })}
        refetchInterval={REFRESH_MS}
        columns={columns}
        empty="没有多付的赎回款"
      />
    </WorkCard>
  );
}

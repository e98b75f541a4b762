import { reconcileNow } from '@hecang/api-client/overview';
import type { Reconciliation } from '@hecang/domain/staff/overview.schema';
import { Alert, Card, type AlertProps, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';
import { DataTable } from '../ui/data-table';
import { timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { subjectText } from './glossary';

const columns: TableColumnsType<Reconciliation['differences'][number]> = [
  {
    title: '客户号',
    render: (_, { userId }) => (userId === 'house' ? '公司' : <InvestorLink id={userId} />),
  },
  { title: '项目', dataIndex: 'subject', render: subjectText },
  { title: '账面', dataIndex: 'stored', align: 'right' },
  { title: '按流水重算', dataIndex: 'recomputed', align: 'right' },
];

function verdictOf(latest: Reconciliation | null): AlertProps {
  if (!latest)
    return { type: 'info', title: '还没有对过账', description: '每天早间清算后会自动对账。' };
  const ranAt = timeText(latest.ranAt);
  if (latest.differenceCount === 0) {
    return {
      type: 'success',
      title: '账实相符',
      description: `${ranAt} 核对：余额、持仓和转账都与流水一致。`,
    };
  }
  return {
    type: 'error',
    title: `发现 ${latest.differenceCount} 处差异`,
    description: `${ranAt} 核对。请通知技术值班，必要时请合规冻结相关账户。`,
  };
}

export function ReconciliationCard({ latest }: { latest: Reconciliation | null }): ReactNode {
  const extra = (
    <ActionButton done="对账已完成" action={() => reconcileNow({ timeout: 0 })}>
      立即对账
    </ActionButton>
  );
  return (
    <Card title="对账" extra={extra}>
      <Alert showIcon {...verdictOf(latest)} />
      {latest && latest.differenceCount > 0 && (
        <DataTable
          rowKey={({ userId, subject }) => userId + subject}
          size="small"
          style={{ marginTop: 16 }}
          pagination={{ pageSize: 5, hideOnSinglePage: true }}
          columns={columns}
          dataSource={latest.differences}
        />
      )}
    </Card>
  );
}

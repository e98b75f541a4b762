import type { AwaitedIncome } from '@hecang/domain/staff/overview.schema';
import type { TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { actionsColumn, DataTable, HEADING } from '../ui/data-table';
import { WorkCard } from './work-card';

const columns: TableColumnsType<AwaitedIncome> = [
  {
    title: '基金',
    ...HEADING,
    render: (_, { fundName, fundCode }) => `${fundName ?? '尚未导入的活钱仓基金'}（${fundCode}）`,
  },
  { title: '收益日期', dataIndex: 'date' },
  { title: '等待的投资者', dataIndex: 'investorCount' },
  actionsColumn(120, () => <Link to="/import">导入收益</Link>),
];

export function AwaitedIncomesCard({ incomes }: { incomes: AwaitedIncome[] }): ReactNode {
  if (incomes.length === 0) return null;
  return (
    <WorkCard title="缺少的万份收益" note="这一天起的收益都在等待，导入后自动补发。">
      <DataTable
        rowKey={({ fundCode, date }) => fundCode + date}
        pagination={{ hideOnSinglePage: true }}
        columns={columns}
        dataSource={incomes}
      />
    </WorkCard>
  );
}

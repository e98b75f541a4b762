import type { AwaitedIncome } from '@hecang/domain/staff/overview.schema';
import { Card, Table, Typography, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

const columns: TableColumnsType<AwaitedIncome> = [
  {
    title: '基金',
    render: (_, { fundName, fundCode }) => `${fundName ?? '尚未导入的活钱仓基金'}（${fundCode}）`,
  },
  { title: '收益日期', dataIndex: 'date' },
  { title: '等待的投资者', dataIndex: 'investorCount' },
  { title: '操作', width: 120, render: () => <Link to="/import">导入收益</Link> },
];

export function AwaitedIncomesCard({ incomes }: { incomes: AwaitedIncome[] }): ReactNode {
  if (incomes.length === 0) return null;
  const note = (
    <Typography.Text type="secondary">这一天起的收益都在等待，导入后自动补发</Typography.Text>
  );
  return (
    <Card title="缺少的万份收益" extra={note}>
      <Table
        rowKey={({ fundCode, date }) => fundCode + date}
        size="middle"
        pagination={{ hideOnSinglePage: true }}
        columns={columns}
        dataSource={incomes}
      />
    </Card>
  );
}

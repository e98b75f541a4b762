import type { AwaitedNav } from '@hecang/domain/staff/overview.schema';
import type { TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { actionsColumn, DataTable, HEADING } from '../ui/data-table';
import { WorkCard } from './work-card';

const columns: TableColumnsType<AwaitedNav> = [
  { title: '基金', ...HEADING, render: (_, nav) => `${nav.fundName}（${nav.fundCode}）` },
  { title: '净值日期', dataIndex: 'date' },
  { title: '等待的订单', dataIndex: 'orderCount' },
  { title: '原因', render: (_, { flagged }) => (flagged ? '净值异常，等待核对' : '尚未导入') },
  actionsColumn(120, ({ flagged }) => (
    <Link to={flagged ? '/flagged-navs' : '/import'}>{flagged ? '去核对' : '导入净值'}</Link>
  )),
];

export function AwaitedNavsCard({ navs }: { navs: AwaitedNav[] }): ReactNode {
  return (
    <WorkCard title="订单在等待的净值" note="净值到位后自动确认，等待五个交易日后订单失败。">
      <DataTable
        rowKey={(nav) => nav.fundCode + nav.date}
        pagination={{ hideOnSinglePage: true }}
        columns={columns}
        dataSource={navs}
        empty="没有订单在等待净值"
      />
    </WorkCard>
  );
}

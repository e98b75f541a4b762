import type { ImportReport, NavMove } from '@hecang/domain/market-import/import-report.schema';
import { moveText } from '@hecang/domain/market-import/move-text';
import { Alert, Tabs, Typography, type TableColumnsType, type TabsProps } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DataTable } from '../ui/data-table';
import { Figures } from '../ui/figures';

const LINE = { title: '行号', dataIndex: 'line', width: 90 };
const SUBJECT = { title: '对象', dataIndex: 'subject', width: 260 };
const FLAGGED: TableColumnsType<NavMove> = [
  { title: '基金', dataIndex: 'fundCode' },
  { title: '净值日期', dataIndex: 'date' },
  { title: '上一净值', dataIndex: 'previousNav', align: 'right' },
  { title: '单位净值', dataIndex: 'nav', align: 'right' },
  { title: '涨跌', align: 'right', render: (_, move) => moveText(move) },
];

/** No tab when there is nothing to list. */
function tabOf<Row extends object>(
  name: string,
  total: number,
  rows: Row[],
  columns: TableColumnsType<Row>,
): NonNullable<TabsProps['items']> {
  if (rows.length === 0) return [];
  const showTotal = (): string => (total > rows.length ? `只列出前 ${rows.length} 条` : '');
  const children = (
    <DataTable<Row>
      rowKey="key"
      size="small"
      columns={columns}
      dataSource={rows.map((row, key) => ({ ...row, key }))}
      pagination={{ hideOnSinglePage: true, showSizeChanger: false, showTotal }}
    />
  );
  return [{ key: name, label: name, children }];
}

export function ReportView({ report }: { report: ImportReport }): ReactNode {
  const { read, added, changed, skipped, flagged, distributions, ignoredColumns } = report;
  const figures = {
    读取行数: read,
    新增: added,
    更新: changed,
    跳过: skipped,
    ...(report.kind === 'navs' && { 分红拆分: distributions, 待复核: flagged }),
  };
  const tabs = [
    ...tabOf('待复核', flagged, report.flaggedNavs, FLAGGED),
    ...tabOf('更新', changed, report.changedRows, [
      LINE,
      SUBJECT,
      { title: '原来', dataIndex: 'before' },
      { title: '改为', dataIndex: 'after' },
    ]),
    ...tabOf('新增', added, report.addedRows, [
      LINE,
      SUBJECT,
      { title: '内容', dataIndex: 'after' },
    ]),
    ...tabOf('跳过', skipped, report.skippedRows, [
      LINE,
      SUBJECT,
      { title: '原因', dataIndex: 'reason' },
    ]),
  ];
  const warning = (
    <>
      {flagged} 条净值涨跌过大，又没有分红或拆分。导入后须到
      <Link to="/flagged-navs" style={{ textDecoration: 'underline' }}>
        净值复核
      </Link>
      处理，在那之前不用于确认订单。
    </>
  );
  return (
    <>
      <Figures values={figures} />
      {flagged > 0 && <Alert type="warning" showIcon title={warning} />}
      {tabs.length > 0 && <Tabs items={tabs} />}
      {ignoredColumns.length > 0 && (
        <Typography.Text type="secondary">未使用的列：{ignoredColumns.join('、')}</Typography.Text>
      )}
    </>
  );
}

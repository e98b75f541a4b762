import { Empty, Table, type TableColumnType, type TableProps } from 'antd';
import type { HTMLAttributes, ReactNode } from 'react';

/** On a phone, a column with this takes the row's whole width and has no label. */
export const FULL_WIDTH = { className: 'full-width' };
/** The same, in bold: the name of the row. */
export const HEADING = { className: 'full-width heading' };

export function actionsColumn<Row>(
  width: number,
  render: (row: Row) => ReactNode,
): TableColumnType<Row> {
  return { title: '操作', className: 'actions', width, render: (_, row) => render(row) };
}

function labelled<Row>(column: TableColumnType<Row>): TableColumnType<Row> {
  return { ...column, onCell: () => ({ 'data-label': column.title }) as HTMLAttributes<unknown> };
}

export interface DataTableProps<Row> extends TableProps<Row> {
  empty?: string;
}

/** On a phone each row becomes a block of labelled lines, so that nothing is out of sight. */
export function DataTable<Row extends object>(props: DataTableProps<Row>): ReactNode {
  const { empty, columns, ...table } = props;
  return (
    <Table<Row>
      className={table.size === 'small' ? 'data-table' : 'data-table roomy'}
      rowKey="id"
      size="middle"
      pagination={false}
      styles={{ content: { overflowX: 'auto' } }}
      locale={{ emptyText: <Empty image={Empty.PRESENTED_IMAGE_SIMPLE} description={empty} /> }}
      columns={columns?.map(labelled)}
      {...table}
    />
  );
}

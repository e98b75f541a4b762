import type { Page } from '@hecang/domain/api/page.schema';
import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { Button, Flex, Skeleton, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { DataTable, type DataTableProps } from './data-table';
import { LoadFailure } from './loaded';

interface Props<Row> extends Omit<DataTableProps<Row>, 'dataSource' | 'pagination' | 'loading'> {
  /** The generated key of the list, with its filters. A new key starts again from page one. */
  queryKey: QueryKey;
  load: (cursor: string | undefined) => Promise<Page<Row>>;
  refetchInterval?: number;
}

function Pages<Row extends object>(props: Props<Row>): ReactNode {
  const { queryKey, load, refetchInterval, ...table } = props;
  const [cursors, setCursors] = useState<string[]>([]);
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: [...queryKey, { cursor }],
    queryFn: () => load(cursor),
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  if (query.isError) return <LoadFailure query={query} />;
  if (query.isPending) return <Skeleton active />;

  const loading = query.isPlaceholderData;
  const next = query.data.nextCursor;
  return (
    <Flex vertical gap={16}>
      <DataTable<Row> {...table} dataSource={query.data.items} loading={loading} />
      {(cursor || next) && (
        <Flex align="center" justify="end" gap={12}>
          <Button disabled={loading || !cursor} onClick={() => setCursors(cursors.slice(0, -1))}>
            上一页
          </Button>
          <Typography.Text type="secondary">第 {cursors.length + 1} 页</Typography.Text>
          <Button
            disabled={loading || !next}
            onClick={() => next && setCursors([...cursors, next])}
          >
            下一页
          </Button>
        </Flex>
      )}
    </Flex>
  );
}

export function PagedTable<Row extends object>(props: Props<Row>): ReactNode {
  return <Pages key={hashKey(props.queryKey)} {...props} />;
}

import type { Page } from '@hecang/domain/api/page.schema';
import { hashKey, keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { Button, Empty, Flex, Table, Typography, type TableProps } from 'antd';
import { useState, type ReactNode } from 'react';
import { LoadFailure } from './loaded';

interface Props<Row> extends Omit<TableProps<Row>, 'dataSource' | 'pagination' | 'loading'> {
  /** The generated key of the list, with its filters. A new key starts again from page one. */
  queryKey: QueryKey;
  load: (cursor: string | undefined) => Promise<Page<Row>>;
  empty: string;
  refetchInterval?: number;
}

function Pages<Row extends object>(props: Props<Row>): ReactNode {
  const { queryKey, load, empty, refetchInterval, ...table } = props;
  const [cursors, setCursors] = useState<string[]>([]);
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: [...queryKey, { cursor }],
    queryFn: () => load(cursor),
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  if (query.isError) return <LoadFailure query={query} />;

  const loading = query.isPending || query.isPlaceholderData;
  const next = query.data?.nextCursor;
  const emptyText = (
    <Empty image={Empty.PRESENTED_IMAGE_SIMPLE} description={loading ? '加载中' : empty} />
  );
  return (
    <Flex vertical gap={16}>
      <Table<Row>
        rowKey="id"
        size="middle"
        locale={{ emptyText }}
        {...table}
        dataSource={query.data?.items}
        loading={loading}
        pagination={false}
      />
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

import {
  getListPortfolioVersionsQueryKey,
  listPortfolioVersions,
} from '@hecang/api-client/portfolio';
import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import type { PortfolioVersion } from '@hecang/domain/portfolio/portfolio.schema';
import { Flex, Typography, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { PagedTable } from '../ui/paged-table';

const columns: TableColumnsType<PortfolioVersion> = [
  { title: '版本', width: 90, render: (_, { version }) => `第 ${version} 版` },
  { title: '发布日期', dataIndex: 'publishedOn', width: 120 },
  { title: '理由', dataIndex: 'reason' },
  {
    title: '配置',
    width: 380,
    render: (_, { changes }) =>
      changes.map(({ code, name, from, to }) => (
        <Flex key={code} justify="space-between" gap={12}>
          {name}
          <span>
            {from !== to && (
              <Typography.Text type="secondary">{percentOf(from)}% → </Typography.Text>
            )}
            {percentOf(to)}%
          </span>
        </Flex>
      )),
  },
];

export function VersionTable({ id }: { id: string }): ReactNode {
  return (
    <PagedTable
      queryKey={getListPortfolioVersionsQueryKey(id)}
      load={(cursor) => listPortfolioVersions(id, { cursor })}
      rowKey="version"
      columns={columns}
      empty="还没有版本"
    />
  );
}

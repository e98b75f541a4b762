import {
  getListPortfolioVersionsQueryKey,
  listPortfolioVersions,
} from '@hecang/api-client/portfolio';
import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import type { PortfolioVersion } from '@hecang/domain/portfolio/portfolio.schema';
import type { ManagedPortfolio } from '@hecang/domain/portfolio/publishing.schema';
import { Button, Flex, Modal, Typography, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { FULL_WIDTH } from '../ui/data-table';
import { PagedTable } from '../ui/paged-table';

const columns: TableColumnsType<PortfolioVersion> = [
  { title: '版本', width: 90, render: (_, { version }) => `第 ${version} 版` },
  { title: '发布日期', dataIndex: 'publishedOn', width: 120 },
  { title: '理由', dataIndex: 'reason' },
  {
    title: '配置',
    ...FULL_WIDTH,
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

export function VersionHistory({ portfolio }: { portfolio: ManagedPortfolio }): ReactNode {
  const [open, setOpen] = useState(false);
  const { id, name } = portfolio;
  return (
    <>
      <Button {...ROW_BUTTON} onClick={() => setOpen(true)}>
        历次配置
      </Button>
      <Modal
        open={open}
        destroyOnHidden
        title={`「${name}」的历次配置`}
        width={880}
        footer={null}
        onCancel={() => setOpen(false)}
      >
        <PagedTable
          size="small"
          queryKey={getListPortfolioVersionsQueryKey(id)}
          load={(cursor) => listPortfolioVersions(id, { cursor })}
          rowKey="version"
          columns={columns}
          empty="还没有版本"
        />
      </Modal>
    </>
  );
}

import {
  getListManagedPortfoliosQueryKey,
  listManagedPortfolios,
} from '@hecang/api-client/staff-portfolio';
import type { ManagedPortfolio } from '@hecang/domain/portfolio/publishing.schema';
import { Badge, Card, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { actionsColumn, HEADING } from '../ui/data-table';
import { moneyText } from '../ui/format';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { AddPortfolio, EditPortfolio, PublishVersion } from './portfolio-forms';
import { VersionHistory } from './version-history';

const columns: TableColumnsType<ManagedPortfolio> = [
  { title: '组合', ...HEADING, dataIndex: 'name' },
  { title: '机构', dataIndex: 'institution' },
  { title: '风险等级', dataIndex: 'riskLevel' },
  { title: '当前版本', render: (_, { version }) => `第 ${version} 版` },
  { title: '发布日期', dataIndex: 'publishedOn' },
  { title: '起购金额', dataIndex: 'minAmount', align: 'right', render: moneyText },
  { title: '关注人数', dataIndex: 'followers', align: 'right' },
  {
    title: '状态',
    width: 110,
    align: 'center',
    render: (_, { onSale }) =>
      onSale ? <Badge status="success" text="在售" /> : <Badge status="default" text="已下架" />,
  },
  actionsColumn(190, (portfolio) => (
    <>
      <PublishVersion portfolio={portfolio} />
      <EditPortfolio portfolio={portfolio} />
      <VersionHistory portfolio={portfolio} />
    </>
  )),
];

export default function PortfoliosPage(): ReactNode {
  return (
    <Page
      title="基金组合"
      hint="下架只停止买入，持有人仍可卖出和跟随调仓。"
      actions={<AddPortfolio />}
    >
      <Card>
        <PagedTable
          queryKey={getListManagedPortfoliosQueryKey()}
          load={(cursor) => listManagedPortfolios({ cursor })}
          columns={columns}
          empty="还没有组合，点右上角新增"
        />
      </Card>
    </Page>
  );
}

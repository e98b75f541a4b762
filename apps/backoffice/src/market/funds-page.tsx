import { getListManagedFundsQueryKey, listManagedFunds } from '@hecang/api-client/managed-fund';
import {
  FUND_STATUS_NAMES,
  FUND_TYPE_NAMES,
  percentOf,
} from '@hecang/domain/market-import/fund-settings.rules';
import type {
  ManagedFund,
  ManagedFundQuery,
} from '@hecang/domain/market-import/fund-settings.schema';
import { withThousands } from '@hecang/domain/number/decimal';
import { Badge, Card, Select, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { actionsColumn, HEADING } from '../ui/data-table';
import { Filters, SearchBox } from '../ui/filters';
import { moneyText, orUnknown, UNKNOWN } from '../ui/format';
import { Noted } from '../ui/noted';
import { optionsOf } from '../ui/options';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { EditFund } from './edit-fund';

function Status({ status, reasonNotBuyable }: ManagedFund): ReactNode {
  if (status !== 'open') return <Badge status="default" text={FUND_STATUS_NAMES[status]} />;
  return (
    <Noted note={reasonNotBuyable}>
      <Badge status={reasonNotBuyable ? 'warning' : 'success'} text={FUND_STATUS_NAMES.open} />
    </Noted>
  );
}

function Fee({ standardFeeRate, discountExcluded }: ManagedFund): ReactNode {
  if (standardFeeRate === null) return UNKNOWN;
  return (
    <Noted note={discountExcluded && '不参与折扣'}>
      {withThousands(percentOf(standardFeeRate))}%
    </Noted>
  );
}

const columns: TableColumnsType<ManagedFund> = [
  {
    title: '基金',
    ...HEADING,
    render: (_, { code, name, type, riskLevel }) => (
      <Noted note={`${code} · ${FUND_TYPE_NAMES[type]} · ${riskLevel}`}>{name}</Noted>
    ),
  },
  { title: '状态', width: 220, render: (_, fund) => <Status {...fund} /> },
  {
    title: '最新净值',
    align: 'right',
    width: 110,
    render: (_, { nav, navDate }) => <Noted note={navDate}>{orUnknown(nav)}</Noted>,
  },
  { title: '标准申购费率', align: 'right', width: 130, render: (_, fund) => <Fee {...fund} /> },
  {
    title: '起购金额',
    align: 'right',
    width: 170,
    render: (_, { minAmount, dailyCap }) => (
      <Noted note={dailyCap && `单日限 ${moneyText(dailyCap)}`}>{moneyText(minAmount)}</Noted>
    ),
  },
  { title: '确认', align: 'center', width: 90, render: (_, fund) => `T+${fund.confirmLag}` },
  actionsColumn(70, (fund) => <EditFund fund={fund} />),
];

export default function FundsPage(): ReactNode {
  const [filter, setFilter] = useState<ManagedFundQuery>({});
  return (
    <Page title="基金" hint="修改立即生效。新基金和成批的修改，请在“行情导入”里上传基金资料。">
      <Card>
        <Filters>
          <SearchBox
            aria-label="搜索基金"
            placeholder="代码或名称"
            onSearch={(q) => setFilter({ ...filter, q })}
          />
          <Select<ManagedFundQuery['type']>
            allowClear
            aria-label="类型"
            placeholder="全部类型"
            options={optionsOf(FUND_TYPE_NAMES)}
            style={{ width: 120 }}
            onChange={(type) => setFilter({ ...filter, type })}
          />
          <Select<ManagedFundQuery['status']>
            allowClear
            aria-label="状态"
            placeholder="全部状态"
            options={optionsOf(FUND_STATUS_NAMES)}
            style={{ width: 120 }}
            onChange={(status) => setFilter({ ...filter, status })}
          />
        </Filters>
        <PagedTable
          queryKey={getListManagedFundsQueryKey(filter)}
          load={(cursor) => listManagedFunds({ ...filter, cursor })}
          rowKey="code"
          columns={columns}
          empty="没有符合条件的基金，请换个条件，或先导入基金资料"
        />
      </Card>
    </Page>
  );
}

import {
  addFixedIncome,
  changeFixedIncome,
  getListAllFixedIncomeQueryKey,
  listAllFixedIncome,
} from '@hecang/api-client/staff-deposit';
import { purchaseFault, rateText, soldPercent } from '@hecang/domain/deposit/deposit.rules';
import {
  saveFixedIncomeSchema,
  type FixedIncomeProduct,
} from '@hecang/domain/deposit/fixed-income.schema';
import { Badge, Card, Flex, Progress, Tag, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { moneyText } from '../ui/format';
import { Noted } from '../ui/noted';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { FixedIncomeFields } from './fixed-income-fields';

const FORM = { width: 640, schema: saveFixedIncomeSchema, children: <FixedIncomeFields /> };
const DRAFT = { riskLevel: 'R2', minAmount: '', quota: '', terms: [{ rate: '' }], onSale: false };

function SaleState(product: FixedIncomeProduct): ReactNode {
  if (!product.onSale) return <Badge status="default" text="未上架" />;
  return purchaseFault(product) ? (
    <Badge status="warning" text="已售罄" />
  ) : (
    <Badge status="success" text="在售" />
  );
}

const columns: TableColumnsType<FixedIncomeProduct> = [
  {
    title: '产品',
    ...HEADING,
    render: (_, { name, issuer, riskLevel }) => (
      <Noted note={`${issuer} · ${riskLevel}`}>{name}</Noted>
    ),
  },
  {
    title: '期限与利率',
    render: (_, { terms }) => (
      <Flex wrap gap={4}>
        {terms.map(({ termDays, rate }) => (
          <Tag key={termDays}>
            {termDays} 天 {rateText(rate)}
          </Tag>
        ))}
      </Flex>
    ),
  },
  { title: '起购金额', dataIndex: 'minAmount', align: 'right', render: moneyText },
  {
    title: '剩余 / 总额度',
    align: 'right',
    render: (_, product) => (
      <>
        {moneyText(product.remaining)} / {moneyText(product.quota)}
        <Progress
          aria-label="已售比例"
          size="small"
          showInfo={false}
          status="normal"
          percent={soldPercent(product)}
        />
      </>
    ),
  },
  {
    title: '状态',
    width: 110,
    align: 'center',
    render: (_, product) => <SaleState {...product} />,
  },
  actionsColumn(80, (product) => (
    <FormModal
      {...FORM}
      label="编辑"
      title="编辑固收产品"
      button={ROW_BUTTON}
      initialValues={product}
      onSubmit={(body) => changeFixedIncome(product.id, body)}
    />
  )),
];

export default function FixedIncomePage(): ReactNode {
  const add = (
    <FormModal
      {...FORM}
      label="新增产品"
      button={{ type: 'primary' }}
      initialValues={DRAFT}
      onSubmit={addFixedIncome}
    />
  );
  return (
    <Page title="固收产品" hint="修改或下架不影响已买入的份额，它们仍按原利率到期。" actions={add}>
      <Card>
        <PagedTable
          queryKey={getListAllFixedIncomeQueryKey()}
          load={(cursor) => listAllFixedIncome({ cursor })}
          columns={columns}
          empty="还没有固收产品，点右上角新增"
        />
      </Card>
    </Page>
  );
}

import { useListTermRates } from '@hecang/api-client/deposit';
import { saveTermRates } from '@hecang/api-client/staff-deposit';
import { interestOf, rateText } from '@hecang/domain/deposit/deposit.rules';
import { saveTermRatesSchema, type TermRate } from '@hecang/domain/deposit/term-rate.schema';
import { Card, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { DataTable, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { moneyText } from '../ui/format';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { RateRows } from './rate-rows';

const columns: TableColumnsType<TermRate> = [
  {
    title: '期限',
    ...HEADING,
    render: (_, { fromDays, toDays }) =>
      fromDays === toDays ? `${fromDays} 天` : `${fromDays} 至 ${toDays} 天`,
  },
  { title: '年化利率', dataIndex: 'rate', align: 'right', render: rateText },
  {
    title: '每万元收益',
    align: 'right',
    render: (_, { fromDays, rate }) =>
      `${moneyText(interestOf({ principal: '10000', rate, termDays: fromDays }))} / ${fromDays} 天`,
  },
];

export default function TermRatesPage(): ReactNode {
  const rates = useListTermRates();
  const edit = rates.data && (
    <FormModal
      label="调整利率"
      button={{ type: 'primary' }}
      schema={saveTermRatesSchema}
      initialValues={{ bands: rates.data.items }}
      onSubmit={saveTermRates}
    >
      <RateRows
        name="bands"
        label="每一档适用到下一档的前一天"
        days={{ name: 'fromDays', label: '起始天数', suffix: '天起' }}
      />
    </FormModal>
  );
  return (
    <Page
      title="短期理财利率"
      hint="保存后立即生效，已买入的理财仍按买入时的利率计息。"
      actions={edit}
    >
      <Card>
        <Loaded query={rates}>
          {({ items }) => (
            <DataTable rowKey="fromDays" columns={columns} dataSource={items} empty="还没有利率" />
          )}
        </Loaded>
      </Card>
    </Page>
  );
}

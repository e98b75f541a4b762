import {
  getListFlaggedNavsQueryKey,
  listFlaggedNavs,
  reviewNav,
} from '@hecang/api-client/flagged-nav';
import { navReviewSchema, type FlaggedNav } from '@hecang/domain/market-import/flagged-nav.schema';
import { moveText } from '@hecang/domain/market-import/move-text';
import { Card, Form, InputNumber, Typography, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { orUnknown } from '../ui/format';
import { Noted } from '../ui/noted';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { ReasonDialog, ReasonField } from '../ui/reason-dialog';

const navInput = <InputNumber stringMode step="0.0001" />;

function Review({ fundCode, fundName, date, nav, accumulatedNav }: FlaggedNav): ReactNode {
  return (
    <>
      <ReasonDialog
        label="确认无误"
        title={`${fundName} ${date}`}
        submitText="确认无误"
        button={ROW_BUTTON}
        consequence={`等待中的订单将按 ${nav} 确认。订单确认后，这条净值不能再修改。`}
        onSubmit={({ reason }) => reviewNav(fundCode, date, { nav, reason })}
      />
      <FormModal
        label="更正"
        title={`更正 ${fundName} ${date}`}
        button={ROW_BUTTON}
        schema={navReviewSchema}
        initialValues={{ nav, accumulatedNav }}
        onSubmit={(review) => reviewNav(fundCode, date, review)}
      >
        <Form.Item name="nav" label="单位净值" extra="等待中的订单将按这个净值确认。">
          {navInput}
        </Form.Item>
        <Form.Item name="accumulatedNav" label="累计净值">
          {navInput}
        </Form.Item>
        <ReasonField />
      </FormModal>
    </>
  );
}

const columns: TableColumnsType<FlaggedNav> = [
  {
    title: '基金',
    ...HEADING,
    render: (_, row) => <Noted note={row.fundCode}>{row.fundName}</Noted>,
  },
  {
    title: '上一净值',
    align: 'right',
    render: (_, row) => <Noted note={row.previousDate}>{orUnknown(row.previousNav)}</Noted>,
  },
  {
    title: '待复核净值',
    align: 'right',
    render: (_, row) => <Noted note={row.date}>{row.nav}</Noted>,
  },
  {
    title: '涨跌',
    align: 'right',
    render: (_, row) => <Typography.Text strong>{moveText(row)}</Typography.Text>,
  },
  actionsColumn(150, (row) => <Review {...row} />),
];

export default function FlaggedNavsPage(): ReactNode {
  return (
    <Page
      title="净值复核"
      hint="单日涨跌超过 25% 又没有分红或拆分的净值，复核前不用于确认订单。若是漏了分红或拆分，补导后自动解除。"
    >
      <Card>
        <PagedTable
          queryKey={getListFlaggedNavsQueryKey()}
          load={(cursor) => listFlaggedNavs({ cursor })}
          rowKey={({ fundCode, date }) => fundCode + date}
          columns={columns}
          empty="没有待复核的净值"
        />
      </Card>
    </Page>
  );
}

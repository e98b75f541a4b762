import { useListAllInstitutions } from '@hecang/api-client/staff-institution';
import {
  addPortfolio,
  changePortfolio,
  publishPortfolioVersion,
} from '@hecang/api-client/staff-portfolio';
import {
  newPortfolioSchema,
  newVersionSchema,
  portfolioSettingsSchema,
  type ManagedPortfolio,
} from '@hecang/domain/portfolio/publishing.schema';
import { Form, Input, Select, Switch } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { FormModal } from '../ui/form-modal';
import { ComponentRows } from './component-rows';

const WIDTH = 640;
const DRAFT = { minAmount: '1000', onSale: true, components: [{ weight: '' }, { weight: '' }] };

function SettingsFields(): ReactNode {
  return (
    <>
      <div className="halves">
        <Form.Item name="name" label="组合名称">
          <Input />
        </Form.Item>
        <Form.Item name="minAmount" label="起购金额">
          <Input prefix="¥" inputMode="decimal" />
        </Form.Item>
      </div>
      <Form.Item name="description" label="策略说明">
        <Input.TextArea autoSize={{ minRows: 2 }} />
      </Form.Item>
      <Form.Item name="onSale" label="上架销售">
        <Switch />
      </Form.Item>
    </>
  );
}

function InstitutionField(): ReactNode {
  const { data, isPending } = useListAllInstitutions();
  return (
    <Form.Item name="institutionId" label="机构">
      <Select
        showSearch={{ optionFilterProp: 'label' }}
        loading={isPending}
        options={data?.items.map(({ id, name }) => ({ value: id, label: name }))}
        notFoundContent="没有找到，请先在“组合机构”中新增"
      />
    </Form.Item>
  );
}

export function AddPortfolio(): ReactNode {
  return (
    <FormModal
      label="新增组合"
      width={WIDTH}
      button={{ type: 'primary' }}
      schema={newPortfolioSchema}
      initialValues={DRAFT}
      onSubmit={addPortfolio}
    >
      <InstitutionField />
      <SettingsFields />
      <ComponentRows />
    </FormModal>
  );
}

export function EditPortfolio({ portfolio }: { portfolio: ManagedPortfolio }): ReactNode {
  return (
    <FormModal
      label="编辑"
      title="编辑组合"
      width={WIDTH}
      button={ROW_BUTTON}
      schema={portfolioSettingsSchema}
      initialValues={portfolio}
      onSubmit={(body) => changePortfolio(portfolio.id, body)}
    >
      <SettingsFields />
    </FormModal>
  );
}

export function PublishVersion({ portfolio }: { portfolio: ManagedPortfolio }): ReactNode {
  const { id, name, components, followers } = portfolio;
  const consequence = `发布后不能撤回：${followers} 位关注者会收到通知，自动跟随者将在下一交易日下单。`;
  return (
    <FormModal
      label="调仓"
      title={`发布「${name}」的新配置`}
      width={WIDTH}
      button={ROW_BUTTON}
      schema={newVersionSchema}
      initialValues={{ version: portfolio.version + 1, components }}
      onSubmit={(body) => publishPortfolioVersion(id, body)}
      submitText="发布调仓"
      done="已发布，并通知关注者"
    >
      <Form.Item name="version" hidden>
        <Input />
      </Form.Item>
      <ComponentRows />
      <Form.Item name="reason" label="调仓理由" extra={consequence}>
        <Input.TextArea autoSize={{ minRows: 2 }} />
      </Form.Item>
    </FormModal>
  );
}

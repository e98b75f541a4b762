import { changeFundSettings } from '@hecang/api-client/managed-fund';
import { RISK_LEVELS } from '@hecang/domain/account/risk.rules';
import { FUND_STATUS_NAMES } from '@hecang/domain/market-import/fund-settings.rules';
import {
  fundSettingsSchema,
  type ManagedFund,
} from '@hecang/domain/market-import/fund-settings.schema';
import { Form, InputNumber, Radio, Select } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { AS_PERCENT } from '../ui/as-percent';
import { FormModal } from '../ui/form-modal';
import { optionsOf } from '../ui/options';
import { LadderField } from './ladder-field';

const RISK_OPTIONS = RISK_LEVELS.map((value) => ({ value }));
const DISCOUNT_OPTIONS = [
  { value: false, label: '一折' },
  { value: true, label: '不参与折扣' },
];

const settingsOf = (fields: ManagedFund): unknown => ({
  ...fields,
  standardFeeRate: fields.standardFeeRate || null,
  redemptionLadder: fields.hasOwnLadder ? fields.redemptionLadder : null,
});

export function EditFund({ fund }: { fund: ManagedFund }): ReactNode {
  return (
    <FormModal
      label="编辑"
      title={`${fund.name} ${fund.code}`}
      width={560}
      button={ROW_BUTTON}
      schema={fundSettingsSchema}
      initialValues={fund}
      toBody={settingsOf}
      onSubmit={(settings) => changeFundSettings(fund.code, settings)}
    >
      <div className="halves">
        <Form.Item
          name="status"
          label="交易状态"
          tooltip="暂停申购仍可赎回；暂停交易则买卖都停止。"
        >
          <Select options={optionsOf(FUND_STATUS_NAMES)} />
        </Form.Item>
        <Form.Item name="riskLevel" label="风险等级">
          <Select options={RISK_OPTIONS} />
        </Form.Item>
        <Form.Item name="standardFeeRate" label="标准申购费率" {...AS_PERCENT}>
          <InputNumber stringMode suffix="%" placeholder="未公布，不能买入" />
        </Form.Item>
        <Form.Item name="discountExcluded" label="申购费折扣">
          <Radio.Group options={DISCOUNT_OPTIONS} />
        </Form.Item>
        <Form.Item name="minAmount" label="起购金额">
          <InputNumber stringMode suffix="元" />
        </Form.Item>
        <Form.Item name="dailyCap" label="每人单日限额">
          <InputNumber stringMode suffix="元" placeholder="不限" />
        </Form.Item>
        <Form.Item name="confirmLag" label="确认日">
          <InputNumber prefix="T +" suffix="个交易日" />
        </Form.Item>
        <Form.Item name="holdingDays" label="最短持有期">
          <InputNumber suffix="天" placeholder="没有" />
        </Form.Item>
      </div>
      <LadderField type={fund.type} />
    </FormModal>
  );
}

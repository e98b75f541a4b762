import { RISK_LEVELS } from '@hecang/domain/account/risk.rules';
import { Form, Input, Select, Switch } from 'antd';
import type { ReactNode } from 'react';
import { RateRows } from './rate-rows';

export function FixedIncomeFields(): ReactNode {
  return (
    <>
      <div className="halves">
        <Form.Item name="name" label="产品名称">
          <Input />
        </Form.Item>
        <Form.Item name="issuer" label="发行机构">
          <Input />
        </Form.Item>
        <Form.Item name="minAmount" label="起购金额">
          <Input prefix="¥" inputMode="decimal" />
        </Form.Item>
        <Form.Item name="quota" label="总额度">
          <Input prefix="¥" inputMode="decimal" />
        </Form.Item>
        <Form.Item name="riskLevel" label="风险等级">
          <Select options={RISK_LEVELS.map((value) => ({ value }))} />
        </Form.Item>
        <Form.Item name="onSale" label="上架销售">
          <Switch />
        </Form.Item>
      </div>
      <RateRows
        name="terms"
        label="期限与利率"
        days={{ name: 'termDays', label: '期限', suffix: '天' }}
      />
      <Form.Item
        name="description"
        label="产品说明"
        extra="写明资金投向和主要风险，投资者买入前会看到。"
      >
        <Input.TextArea autoSize={{ minRows: 3 }} />
      </Form.Item>
    </>
  );
}

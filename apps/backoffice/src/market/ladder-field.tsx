import { DEFAULT_LADDERS } from '@hecang/domain/fund/fund-terms.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { FUND_TYPE_NAMES, ladderText } from '@hecang/domain/market-import/fund-settings.rules';
import { MAX_LADDER_STEPS } from '@hecang/domain/market-import/fund-settings.schema';
import { Form, InputNumber, Radio } from 'antd';
import type { ReactNode } from 'react';
import { AS_PERCENT } from '../ui/as-percent';
import { FieldRows } from '../ui/field-rows';

function Step({ index }: { index: number }): ReactNode {
  const step = `第 ${index + 1} 档`;
  return (
    <>
      <Form.Item name={[index, 'fromDays']}>
        <InputNumber
          aria-label={`${step}持有天数`}
          placeholder="持有"
          suffix="天起"
          readOnly={index === 0}
          variant={index === 0 ? 'filled' : undefined}
        />
      </Form.Item>
      <Form.Item name={[index, 'rate']} {...AS_PERCENT}>
        <InputNumber stringMode aria-label={`${step}费率`} placeholder="费率" suffix="%" />
      </Form.Item>
    </>
  );
}

export function LadderField({ type }: { type: FundType }): ReactNode {
  const isOwn = Form.useWatch<boolean>('hasOwnLadder');
  const options = [
    { value: false, label: `${FUND_TYPE_NAMES[type]}基金的默认费率` },
    { value: true, label: '单独设置' },
  ];
  return (
    <>
      <Form.Item
        name="hasOwnLadder"
        label="赎回费率"
        extra={!isOwn && ladderText(DEFAULT_LADDERS[type])}
        style={{ marginBottom: 12 }}
      >
        <Radio.Group options={options} />
      </Form.Item>
      <Form.Item hidden={!isOwn}>
        <FieldRows
          name="redemptionLadder"
          addText="添加一档"
          removeText="删除这一档"
          blank={{}}
          max={MAX_LADDER_STEPS}
          kept={1}
        >
          {(index) => <Step index={index} />}
        </FieldRows>
      </Form.Item>
    </>
  );
}

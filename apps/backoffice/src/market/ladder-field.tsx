import { DEFAULT_LADDERS } from '@hecang/domain/fund/fund-terms.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { FUND_TYPE_NAMES, ladderText } from '@hecang/domain/market-import/fund-settings.rules';
import { MAX_LADDER_STEPS } from '@hecang/domain/market-import/fund-settings.schema';
import { Button, Flex, Form, InputNumber, Radio } from 'antd';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

const HALF = { flex: 1, marginBottom: 8 };
const WIDE = { width: '100%' };

function Step({ index, onRemove }: { index: number; onRemove: () => void }): ReactNode {
  const step = `第 ${index + 1} 档`;
  return (
    <Flex gap={8}>
      <Form.Item name={[index, 'fromDays']} style={HALF}>
        <InputNumber
          aria-label={`${step}持有天数`}
          prefix="持有满"
          suffix="天"
          disabled={index === 0}
          style={WIDE}
        />
      </Form.Item>
      <Form.Item name={[index, 'rate']} style={HALF}>
        <InputNumber aria-label={`${step}费率`} stringMode prefix="费率" suffix="%" style={WIDE} />
      </Form.Item>
      <Button
        type="text"
        aria-label={`删除${step}`}
        icon={<Trash2 size={16} />}
        disabled={index === 0}
        onClick={onRemove}
      />
    </Flex>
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
      <Form.List name="redemptionLadder">
        {(steps, { add, remove }) => (
          <div hidden={!isOwn} style={{ marginBottom: 24 }}>
            {steps.map(({ key, name }) => (
              <Step key={key} index={name} onRemove={() => remove(name)} />
            ))}
            {steps.length < MAX_LADDER_STEPS && (
              <Button type="dashed" block icon={<Plus size={16} />} onClick={() => add({})}>
                添加一档
              </Button>
            )}
          </div>
        )}
      </Form.List>
    </>
  );
}

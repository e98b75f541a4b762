import { Form, InputNumber } from 'antd';
import type { ReactNode } from 'react';
import { AS_PERCENT } from '../ui/as-percent';
import { FieldRows } from '../ui/field-rows';

interface Props {
  /** The form's list, whose rows hold a number of days and a `rate`. */
  name: string;
  label: string;
  days: { name: string; label: string; suffix: string };
}

export function RateRows({ name, label, days }: Props): ReactNode {
  return (
    <Form.Item label={label}>
      <FieldRows name={name} addText="添加一档" removeText="删除这一档" blank={{ rate: '' }}>
        {(index) => (
          <>
            <Form.Item name={[index, days.name]}>
              <InputNumber aria-label={days.label} placeholder={days.label} suffix={days.suffix} />
            </Form.Item>
            <Form.Item name={[index, 'rate']} {...AS_PERCENT}>
              <InputNumber
                stringMode
                aria-label="年化利率"
                placeholder="年化利率"
                suffix="%"
                step="0.05"
                precision={2}
              />
            </Form.Item>
          </>
        )}
      </FieldRows>
    </Form.Item>
  );
}

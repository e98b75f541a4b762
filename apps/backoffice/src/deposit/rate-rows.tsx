import { Button, Flex, Form, InputNumber } from 'antd';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { AS_PERCENT } from '../ui/as-percent';

interface Props {
  /** The form's list, whose rows hold a number of days and a `rate`. */
  name: string;
  label: string;
  days: { name: string; label: string; suffix: string };
}

const FULL_WIDTH = { width: '100%' };
const CELL = { flex: 1, marginBottom: 12 };

export function RateRows({ name, label, days }: Props): ReactNode {
  return (
    <Form.Item label={label}>
      <Form.List name={name}>
        {(rows, { add, remove }, { errors }) => (
          <>
            {rows.map((row) => (
              <Flex key={row.key} gap={8}>
                <Form.Item name={[row.name, days.name]} style={CELL}>
                  <InputNumber
                    aria-label={days.label}
                    placeholder={days.label}
                    suffix={days.suffix}
                    style={FULL_WIDTH}
                  />
                </Form.Item>
                <Form.Item name={[row.name, 'rate']} style={CELL} {...AS_PERCENT}>
                  <InputNumber
                    stringMode
                    aria-label="年化利率"
                    placeholder="年化利率"
                    suffix="%"
                    step="0.05"
                    precision={2}
                    style={FULL_WIDTH}
                  />
                </Form.Item>
                <Button
                  type="text"
                  aria-label="删除这一档"
                  icon={<Trash2 size={16} />}
                  onClick={() => remove(row.name)}
                />
              </Flex>
            ))}
            <Button block type="dashed" icon={<Plus size={16} />} onClick={() => add({ rate: '' })}>
              添加一档
            </Button>
            <Form.ErrorList errors={errors} />
          </>
        )}
      </Form.List>
    </Form.Item>
  );
}

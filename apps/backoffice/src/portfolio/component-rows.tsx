import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import { sum } from '@hecang/domain/number/decimal';
import type { Component } from '@hecang/domain/portfolio/portfolio.schema';
import { MAX_COMPONENTS } from '@hecang/domain/portfolio/publishing.schema';
import { Button, Flex, Form, InputNumber, Typography } from 'antd';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { AS_PERCENT } from '../ui/as-percent';
import { FundSelect } from './fund-select';

const ROW = { marginBottom: 12 };

function TotalWeight(): ReactNode {
  const components = Form.useWatch<Partial<Component>[] | undefined>('components') ?? [];
  const total = sum(components.map((component) => component.weight || 0));
  return (
    <Typography.Text role="status" strong type={total.eq(1) ? undefined : 'danger'}>
      合计 {percentOf(total.toFixed())}%
    </Typography.Text>
  );
}

function ComponentRow({ index, onRemove }: { index: number; onRemove: () => void }): ReactNode {
  return (
    <Flex gap={8}>
      <Form.Item name={[index, 'fundCode']} style={{ ...ROW, flex: 1, minWidth: 0 }}>
        <FundSelect />
      </Form.Item>
      <Form.Item name={[index, 'weight']} style={ROW} {...AS_PERCENT}>
        <InputNumber
          stringMode
          aria-label="占比"
          placeholder="占比"
          suffix="%"
          style={{ width: 130 }}
        />
      </Form.Item>
      <Button
        type="text"
        aria-label="移除这只基金"
        icon={<Trash2 size={16} />}
        onClick={onRemove}
      />
    </Flex>
  );
}

export function ComponentRows(): ReactNode {
  return (
    <Form.Item label="成分基金与占比">
      <Form.List name="components">
        {(rows, { add, remove }, { errors }) => (
          <>
            {rows.map(({ key, name }) => (
              <ComponentRow key={key} index={name} onRemove={() => remove(name)} />
            ))}
            <Flex align="center" justify="space-between">
              <Button
                type="dashed"
                icon={<Plus size={16} />}
                disabled={rows.length >= MAX_COMPONENTS}
                onClick={() => add({ weight: '' })}
              >
                添加基金
              </Button>
              <TotalWeight />
            </Flex>
            <Form.ErrorList errors={errors} />
          </>
        )}
      </Form.List>
    </Form.Item>
  );
}

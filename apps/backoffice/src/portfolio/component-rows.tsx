import { percentOf } from '@hecang/domain/market-import/fund-settings.rules';
import { sum } from '@hecang/domain/number/decimal';
import type { Component } from '@hecang/domain/portfolio/portfolio.schema';
import { MAX_COMPONENTS } from '@hecang/domain/portfolio/publishing.schema';
import { Form, InputNumber, Typography } from 'antd';
import type { ReactNode } from 'react';
import { AS_PERCENT } from '../ui/as-percent';
import { FieldRows } from '../ui/field-rows';
import { FundSelect } from './fund-select';

function TotalWeight(): ReactNode {
  const components = Form.useWatch<Partial<Component>[] | undefined>('components') ?? [];
  const total = sum(components.map((component) => component.weight || 0));
  return (
    <Typography.Text role="status" strong type={total.eq(1) ? undefined : 'danger'}>
      合计 {percentOf(total.toFixed())}%
    </Typography.Text>
  );
}

export function ComponentRows(): ReactNode {
  return (
    <Form.Item label="成分基金与占比">
      <FieldRows
        name="components"
        addText="添加基金"
        removeText="移除这只基金"
        blank={{ weight: '' }}
        max={MAX_COMPONENTS}
        summary={<TotalWeight />}
      >
        {(index) => (
          <>
            <Form.Item name={[index, 'fundCode']} style={{ flex: '1 1 220px' }}>
              <FundSelect />
            </Form.Item>
            <Form.Item name={[index, 'weight']} style={{ flex: '0 1 140px' }} {...AS_PERCENT}>
              <InputNumber stringMode aria-label="占比" prefix="占比" suffix="%" />
            </Form.Item>
          </>
        )}
      </FieldRows>
    </Form.Item>
  );
}

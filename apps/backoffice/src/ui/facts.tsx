import { Descriptions } from 'antd';
import type { CSSProperties, ReactNode } from 'react';
import { UNKNOWN } from './format';
import { useIsPhone } from './use-media';

interface Props {
  values: Record<string, ReactNode>;
  /** A phone always has one. */
  columns?: number;
  style?: CSSProperties;
}

export function Facts({ values, columns = 1, style }: Props): ReactNode {
  const items = Object.entries(values).map(([label, fact]) => ({
    label,
    children: fact || UNKNOWN,
  }));
  return (
    <Descriptions
      size="small"
      items={items}
      column={useIsPhone() ? 1 : columns}
      colon={false}
      styles={{ root: style, label: { width: 96 } }}
    />
  );
}

import { Flex, Typography } from 'antd';
import type { ReactNode } from 'react';

interface Props {
  title: ReactNode;
  /** One line on what the page is for, or what a change here does. */
  hint?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, actions, children }: Props): ReactNode {
  return (
    <Flex vertical gap={16} style={{ minHeight: '100%' }}>
      <Flex vertical gap={4}>
        <Flex wrap align="center" justify="space-between" gap={8} className="page-title">
          <Typography.Title style={{ margin: 0, fontSize: 22 }}>{title}</Typography.Title>
          <Flex gap={8}>{actions}</Flex>
        </Flex>
        {hint && <Typography.Text type="secondary">{hint}</Typography.Text>}
      </Flex>
      {children}
    </Flex>
  );
}

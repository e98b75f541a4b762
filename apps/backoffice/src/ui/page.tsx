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
    <Flex vertical gap={16}>
      <Flex align="center" justify="space-between" gap={16}>
        <Flex vertical gap={2}>
          <Typography.Title style={{ margin: 0, fontSize: 22 }}>{title}</Typography.Title>
          {hint && <Typography.Text type="secondary">{hint}</Typography.Text>}
        </Flex>
        <Flex gap={8}>{actions}</Flex>
      </Flex>
      {children}
    </Flex>
  );
}

import { Flex, theme, Typography } from 'antd';
import { Wheat } from 'lucide-react';
import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  const color = theme.useToken().token.colorPrimary;
  return (
    <Flex align="center" gap={8}>
      <Wheat size={24} strokeWidth={1.8} color={color} />
      <Typography.Text strong style={{ fontSize: 17, color }}>
        禾仓基金
      </Typography.Text>
      <Typography.Text type="secondary">运营后台</Typography.Text>
    </Flex>
  );
}

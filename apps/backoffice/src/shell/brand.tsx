import { Flex, Typography } from 'antd';
import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <Flex align="center" gap={10}>
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" width={28} height={28} />
      <Typography.Text strong style={{ fontSize: 17 }}>
        禾仓基金
      </Typography.Text>
      <Typography.Text type="secondary">运营后台</Typography.Text>
    </Flex>
  );
}

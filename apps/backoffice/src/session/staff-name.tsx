import { ROLE_NAMES } from '@hecang/domain/staff/role.rules';
import { Flex, Tag, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useSignedInStaff } from './signed-in-staff';

export function StaffName(): ReactNode {
  const { name, roles } = useSignedInStaff();
  return (
    <Flex wrap align="center" gap={8}>
      <Typography.Text strong>{name}</Typography.Text>
      {roles.map((role) => (
        <Tag key={role} color="processing">
          {ROLE_NAMES[role]}
        </Tag>
      ))}
    </Flex>
  );
}

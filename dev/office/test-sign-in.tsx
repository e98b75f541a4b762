import { http } from '@hecang/api-client/http';
import { ROLE_NAMES, STAFF_ROLES } from '@hecang/domain/staff/role.rules';
import { Divider, Flex } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton } from '../../apps/backoffice/src/ui/action-button';

export function TestSignIn(): ReactNode {
  return (
    <>
      <Divider plain>以测试员工登录</Divider>
      <Flex wrap justify="center" gap={6}>
        {STAFF_ROLES.map((role) => (
          <ActionButton
            key={role}
            style={{ paddingInline: 10 }}
            action={() => http.post(`/dev/staff/${role}`, {})}
          >
            {ROLE_NAMES[role]}
          </ActionButton>
        ))}
      </Flex>
    </>
  );
}

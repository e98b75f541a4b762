import { changeStaffPassword, signOutStaff } from '@hecang/api-client/staff-session';
import { ROLE_NAMES } from '@hecang/domain/staff/role.rules';
import { passwordChangeSchema } from '@hecang/domain/staff/staff.schema';
import { Flex, Form, Input, Tag, Typography } from 'antd';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';
import { FormModal } from '../ui/form-modal';
import { NewPasswordFields } from './credential-fields';
import { useSignedInStaff } from './signed-in-staff';

export function AccountMenu(): ReactNode {
  const { name, roles } = useSignedInStaff();
  return (
    <Flex align="center" gap={8}>
      <Typography.Text strong>{name}</Typography.Text>
      <Tag color="processing">{roles.map((role) => ROLE_NAMES[role]).join(' · ')}</Tag>
      <FormModal
        label="修改密码"
        button={{ type: 'text' }}
        schema={passwordChangeSchema}
        onSubmit={changeStaffPassword}
        done="密码已修改，其他设备已退出"
      >
        <Form.Item name="currentPassword" label="当前密码">
          <Input.Password autoComplete="current-password" />
        </Form.Item>
        <NewPasswordFields name="newPassword" />
      </FormModal>
      <ActionButton
        type="text"
        action={() => signOutStaff().then(() => location.assign(import.meta.env.BASE_URL))}
      >
        退出登录
      </ActionButton>
    </Flex>
  );
}

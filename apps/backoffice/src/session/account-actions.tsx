import { changeStaffPassword, signOutStaff } from '@hecang/api-client/staff-session';
import { passwordChangeSchema } from '@hecang/domain/staff/staff.schema';
import { Flex, Form, Input, type ButtonProps } from 'antd';
import { KeyRound, LogOut, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionButton } from '../ui/action-button';
import { FormModal } from '../ui/form-modal';
import { useIsPhone } from '../ui/use-media';
import { NewPasswordFields } from './credential-fields';

const ICON_ONLY = { root: { paddingInline: 13 }, content: { display: 'none' } };

export function AccountActions(): ReactNode {
  const isPhone = useIsPhone();
  const buttonOf = (label: string, Icon: LucideIcon): ButtonProps => ({
    type: 'text',
    'aria-label': label,
    icon: <Icon size={16} />,
    styles: isPhone ? ICON_ONLY : undefined,
  });
  return (
    <Flex>
      <FormModal
        label="修改密码"
        button={buttonOf('修改密码', KeyRound)}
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
        {...buttonOf('退出登录', LogOut)}
        action={() => signOutStaff().then(() => location.assign(import.meta.env.BASE_URL))}
      >
        退出登录
      </ActionButton>
    </Flex>
  );
}

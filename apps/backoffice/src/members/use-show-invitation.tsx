import { ACTIVATION_HOURS, type Invitation } from '@hecang/domain/staff/staff.schema';
import { App, Typography } from 'antd';

export function useShowInvitation(): (invitation: Invitation) => void {
  const { modal } = App.useApp();
  return ({ activationCode }) => {
    modal.success({
      title: '请把激活码交给本人',
      width: 520,
      content: (
        <>
          <Typography.Paragraph code copyable>
            {activationCode}
          </Typography.Paragraph>
          激活码只显示这一次，{ACTIVATION_HOURS} 小时内在登录页选择“激活账号”使用。
        </>
      ),
    });
  };
}

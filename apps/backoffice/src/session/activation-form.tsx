import { activateStaff, enrolStaff } from '@hecang/api-client/staff-session';
import {
  credentialsSchema,
  invitationSchema,
  type Enrolment,
  type Invitation,
} from '@hecang/domain/staff/staff.schema';
import { Flex, Form, Input, QRCode, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { QR_COLORS } from '../shell/theme';
import { SchemaForm } from '../ui/schema-form';
import { NewPasswordFields, TotpField } from './credential-fields';

function CredentialsForm({
  activationCode,
  username,
  uri,
  secret,
}: Enrolment & Invitation): ReactNode {
  return (
    <SchemaForm
      schema={credentialsSchema}
      onSubmit={(credentials) => activateStaff({ activationCode, ...credentials })}
      submitText="激活并登录"
      block
    >
      <Flex vertical align="center" gap={8} style={{ marginBottom: 16 }}>
        <QRCode value={uri} type="svg" size={176} aria-label="验证器二维码" {...QR_COLORS} />
        <Typography.Text>你的账号是 {username}。请用验证器扫码，或输入密钥：</Typography.Text>
        <Typography.Text code copyable>
          {secret}
        </Typography.Text>
      </Flex>
      <NewPasswordFields name="password" />
      <TotpField />
    </SchemaForm>
  );
}

export function ActivationForm(): ReactNode {
  const [enrolment, setEnrolment] = useState<Enrolment & Invitation>();
  if (enrolment) return <CredentialsForm {...enrolment} />;
  const enrol = async (invitation: Invitation): Promise<void> =>
    setEnrolment({ ...invitation, ...(await enrolStaff(invitation)) });
  return (
    <SchemaForm schema={invitationSchema} onSubmit={enrol} submitText="下一步" block>
      <Form.Item
        name="activationCode"
        label="激活码"
        extra="忘记密码或更换手机时，请管理员为你重置。"
      >
        <Input autoFocus autoComplete="off" placeholder="由管理员提供" />
      </Form.Item>
    </SchemaForm>
  );
}

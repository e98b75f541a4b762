import { signInStaff } from '@hecang/api-client/staff-session';
import { staffSignInSchema } from '@hecang/domain/staff/staff.schema';
import { Button, Card, ConfigProvider, Flex, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { Brand } from '../shell/brand';
import { BRAND } from '../shell/theme';
import { SchemaForm } from '../ui/schema-form';
import { useIsPhone } from '../ui/use-media';
import { ActivationForm } from './activation-form';
import { TotpField } from './credential-fields';

const background = `linear-gradient(135deg, ${BRAND.deep}, ${BRAND.bright})`;

function SignInForm(): ReactNode {
  return (
    <SchemaForm schema={staffSignInSchema} onSubmit={signInStaff} submitText="登录" block>
      <Form.Item name="username" label="账号">
        <Input autoFocus autoComplete="username" />
      </Form.Item>
      <Form.Item name="password" label="密码">
        <Input.Password autoComplete="current-password" />
      </Form.Item>
      <TotpField />
    </SchemaForm>
  );
}

export function SignInPage({ otherSignIn }: { otherSignIn: ReactNode }): ReactNode {
  const [activating, setActivating] = useState(false);
  const isPhone = useIsPhone();
  return (
    <Flex
      component="main"
      align="center"
      justify="center"
      style={{ minHeight: '100dvh', padding: 16, background }}
    >
      <Card variant="borderless" style={{ width: 420, minWidth: 0, padding: 8 }}>
        <Flex vertical gap={20}>
          <Brand />
          <ConfigProvider componentSize={isPhone ? undefined : 'large'}>
            {activating ? <ActivationForm /> : <SignInForm />}
          </ConfigProvider>
          <Button type="link" onClick={() => setActivating(!activating)}>
            {activating ? '返回登录' : '首次登录或已重置？激活账号'}
          </Button>
        </Flex>
        {!activating && otherSignIn}
      </Card>
    </Flex>
  );
}

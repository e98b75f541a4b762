import { Form, Input } from 'antd';
import type { ReactNode } from 'react';

export function TotpField(): ReactNode {
  return (
    <Form.Item name="totp" label="动态码">
      <Input
        inputMode="numeric"
        maxLength={6}
        autoComplete="one-time-code"
        placeholder="验证器中的 6 位数字"
      />
    </Form.Item>
  );
}

export function NewPasswordFields({ name }: { name: string }): ReactNode {
  const form = Form.useFormInstance();
  const validator = async (_rule: unknown, again?: string): Promise<void> => {
    if (again !== form.getFieldValue(name)) throw new Error('两次输入的密码不一致');
  };
  return (
    <>
      <Form.Item name={name} label="新密码">
        <Input.Password autoComplete="new-password" placeholder="至少 12 位" />
      </Form.Item>
      <Form.Item name="again" label="再输一次" validateTrigger="onBlur" rules={[{ validator }]}>
        <Input.Password autoComplete="new-password" />
      </Form.Item>
    </>
  );
}

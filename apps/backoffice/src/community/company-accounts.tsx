import { revokeCompanyAccount, verifyCompanyAccount } from '@hecang/api-client/listed-company';
import {
  verificationSchema,
  type ListedCompany,
} from '@hecang/domain/community/listed-company.schema';
import { Form, Input, Typography } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { FormModal } from '../ui/form-modal';
import { ReasonDialog, ReasonField } from '../ui/reason-dialog';

export function CompanyAccounts({ name, accounts }: ListedCompany): ReactNode {
  if (accounts.length === 0) return <Typography.Text type="secondary">暂无</Typography.Text>;
  return accounts.map(({ userId, nickname }) => (
    <div key={userId}>
      {nickname}
      <ReasonDialog
        danger
        label="取消认证"
        button={ROW_BUTTON}
        done="已取消认证"
        consequence={`“${nickname}”的发言将不再带有${name}的认证标识，已发布的也一样。`}
        onSubmit={(reason) => revokeCompanyAccount(userId, reason)}
      />
    </div>
  ));
}

export function VerifyAccount({ code, name }: ListedCompany): ReactNode {
  return (
    <FormModal
      label="认证账号"
      button={ROW_BUTTON}
      schema={verificationSchema}
      submitText="确认认证"
      done="已认证"
      onSubmit={(verification) => verifyCompanyAccount(code, verification)}
    >
      <Typography.Paragraph type="secondary">
        该账号的所有发言都会带有{name}的认证标识，请先核验公司的授权材料。
      </Typography.Paragraph>
      <Form.Item name="mobile" label="账号的手机号">
        <Input inputMode="tel" autoComplete="off" />
      </Form.Item>
      <ReasonField label="认证原因与核验的材料" />
    </FormModal>
  );
}

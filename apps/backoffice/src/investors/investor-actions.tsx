import { freezeInvestor, rebindInvestor, unfreezeInvestor } from '@hecang/api-client/investor-care';
import { rebindingSchema, type InvestorDetail } from '@hecang/domain/staff/investor.schema';
import { Form, Input, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useHasRole } from '../session/signed-in-staff';
import { FormModal } from '../ui/form-modal';
import { ReasonDialog, ReasonField } from '../ui/reason-dialog';

const IDENTITY_FIELDS = {
  realName: '姓名',
  idNumber: '身份证号',
  cardNumber: '已绑定的银行卡号',
  bankMobile: '新手机号',
};

function RebindDialog({ id }: { id: string }): ReactNode {
  return (
    <FormModal
      label="换绑手机号"
      schema={rebindingSchema}
      submitText="核验并换绑"
      done="已换绑"
      onSubmit={(rebinding) => rebindInvestor(id, rebinding)}
    >
      <Typography.Paragraph type="secondary">
        请投资者本人提供以下信息，新手机号须已在银行预留。换绑后所有设备退出登录，24
        小时内不能转出到银行卡。
      </Typography.Paragraph>
      {Object.entries(IDENTITY_FIELDS).map(([name, label]) => (
        <Form.Item key={name} name={name} label={label}>
          <Input autoComplete="off" />
        </Form.Item>
      ))}
      <ReasonField />
    </FormModal>
  );
}

export function InvestorActions({ id, accountStatus }: InvestorDetail): ReactNode {
  const isCompliance = useHasRole('compliance');
  const mayFreeze = useHasRole('agent', 'compliance');
  if (accountStatus === 'none' || accountStatus === 'closed') return null;
  return (
    <>
      {isCompliance && <RebindDialog id={id} />}
      {accountStatus === 'open' && mayFreeze && (
        <ReasonDialog
          label="冻结账户"
          danger
          consequence="冻结后投资者只能查看，不能交易，定投和自动跟投停止。只有合规可以解冻。"
          done="已冻结"
          onSubmit={(reason) => freezeInvestor(id, reason)}
        />
      )}
      {accountStatus === 'frozen' && isCompliance && (
        <ReasonDialog
          label="解冻账户"
          consequence="解冻后投资者可以立即恢复交易。"
          done="已解冻"
          onSubmit={(reason) => unfreezeInvestor(id, reason)}
        />
      )}
    </>
  );
}

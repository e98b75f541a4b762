import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import type { InvestorDetail } from '@hecang/domain/staff/investor.schema';
import { Alert, Card, Divider } from 'antd';
import type { ReactNode } from 'react';
import { Facts } from '../ui/facts';
import { Figures } from '../ui/figures';
import { moneyText, timeText } from '../ui/format';
import { AccountStatus } from './account-status';

const QUALIFICATIONS = {
  none: '未申请',
  pending: '审核中',
  approved: '已认证',
  rejected: '未通过',
};

export function InvestorAlerts({ frozenReason, withdrawalsHeldUntil }: InvestorDetail): ReactNode {
  return (
    <>
      {frozenReason && <Alert type="error" showIcon title={`账户已冻结：${frozenReason}`} />}
      {withdrawalsHeldUntil && (
        <Alert
          type="warning"
          showIcon
          title={`${timeText(withdrawalsHeldUntil)} 前不能转出到银行卡`}
        />
      )}
    </>
  );
}

export function InvestorProfile(investor: InvestorDetail): ReactNode {
  const { balances, riskLevel } = investor;
  const facts = {
    账户状态: <AccountStatus status={investor.accountStatus} />,
    手机号: investor.mobile,
    身份证号: investor.idNumberMasked,
    风险等级: riskLevel && `${riskLevel}（${investor.riskAssessedAt} 测评）`,
    合格投资者: QUALIFICATIONS[investor.hnwStatus],
    注册时间: timeText(investor.createdAt),
    银行卡: investor.cards.map(cardLabel).join('、'),
  };
  const money = {
    活钱仓可用: moneyText(balances.cash),
    冻结资金: moneyText(balances.frozen),
    在途资金: moneyText(balances.transit),
    理财本金: moneyText(balances.deposit),
  };
  return (
    <Card>
      <Facts values={facts} columns={3} />
      <Divider size="middle" />
      <Figures values={money} />
    </Card>
  );
}

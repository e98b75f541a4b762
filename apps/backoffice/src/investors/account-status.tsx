import type { InvestorSummary } from '@hecang/domain/staff/investor.schema';
import { Badge, type BadgeProps } from 'antd';
import type { ReactNode } from 'react';

type Status = InvestorSummary['accountStatus'];

const BADGES: Record<Status, BadgeProps> = {
  none: { status: 'default', text: '未开户' },
  open: { status: 'success', text: '正常' },
  frozen: { status: 'error', text: '已冻结' },
  closed: { status: 'default', text: '已销户' },
};

export function AccountStatus({ status }: { status: Status }): ReactNode {
  return <Badge {...BADGES[status]} />;
}

import { useGetInvestor, useListInvestorOrders } from '@hecang/api-client/investor-record';
import { Divider, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { AccountStatus } from '../investors/account-status';
import { InvestorAlerts } from '../investors/investor-profile';
import { OrderBrief } from '../investors/order-parts';
import { Facts } from '../ui/facts';
import { moneyText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Loaded } from '../ui/loaded';

export function InvestorAside({ userId }: { userId: string }): ReactNode {
  return (
    <Flex component="aside" aria-label="投资者资料" vertical gap={12}>
      <Loaded query={useGetInvestor(userId)}>
        {(investor) => (
          <>
            <InvestorAlerts {...investor} />
            <Facts
              values={{
                客户号: <InvestorLink id={userId} />,
                姓名: investor.realName,
                账户状态: <AccountStatus status={investor.accountStatus} />,
                风险等级: investor.riskLevel,
                活钱仓: moneyText(investor.balances.cash),
              }}
            />
          </>
        )}
      </Loaded>
      <Divider style={{ margin: 0 }} />
      <Typography.Text strong>最近交易</Typography.Text>
      <Loaded query={useListInvestorOrders(userId)}>
        {({ items }) =>
          items.length === 0 ? (
            <Typography.Text type="secondary">没有交易记录</Typography.Text>
          ) : (
            items.map((order) => <OrderBrief key={order.id} {...order} />)
          )
        }
      </Loaded>
    </Flex>
  );
}

import type { Page } from '@hecang/domain/api/page.schema';
import type { ManagerProfile, PrivateManager } from '@hecang/domain/private-fund/manager.schema';
import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import { applyWithProof, callBack, qualify, subscribe } from '../../sandbox/private-fund';
import { StaffMember } from '../../sandbox/staff-member';
import { inventIdentity } from '../../stand-ins/identities';
import { atFirst, atLast, daysAgo, type Demo, type DemoStep } from '../demo-step';
import { PRIVATE_FUNDS } from '../featured-funds';

const [VALUE_FUND, , GROWTH_FUND] = PRIVATE_FUNDS;

const PROFILES: Record<string, ManagerProfile> = {
  沉璧资产: {
    strategy: '深度价值',
    introduction:
      '只买现金流看得清、价格有折扣的公司，平均持有三年以上。组合以消费、金融和公用事业为主，成长股领涨时可能明显落后。',
  },
  九皋投资: {
    strategy: '科技成长',
    introduction:
      '研究团队多来自半导体和软件行业，沿产业链寻找收入刚开始加速的公司。持仓集中，净值波动和回撤都大于市场。',
  },
  濯缨资本: {
    strategy: '医药行业',
    introduction:
      '只投医药，以临床数据和处方趋势判断创新药与器械公司的价值。业绩受行业政策和研发成败的影响较大。',
  },
  见山资产: {
    strategy: '周期轮动',
    introduction:
      '跟踪库存、产能和商品价格，在行业低谷时买入成本最低的企业，景气高点前退出。等待周期反转可能需要很长时间。',
  },
};

/** Steps fall on trading days, which a holiday can put more than seven days apart. */
async function requestedYesterday(
  { wealthy, sandbox }: Demo,
  code: string,
  amount: string,
): Promise<Subscription> {
  const request = await subscribe(wealthy, code, amount);
  await sandbox.db.run(
    `UPDATE private_subscriptions SET created_at = created_at - $2::interval,
       cooling_ends_at = cooling_ends_at - $2::interval, lapses_at = lapses_at - $2::interval
     WHERE id = $1`,
    [request.id, '25 hours'],
  );
  return request;
}

export const privateFundSteps: DemoStep[] = [
  atFirst(async ({ sandbox }) => {
    const operator = await StaffMember.signIn(sandbox, 'operations');
    const { items } = await operator.get<Page<PrivateManager>>('/staff/hnw/managers');
    for (const { id, name } of items)
      await operator.put(`/staff/hnw/managers/${id}`, PROFILES[name]);
  }),
  daysAgo(244, async ({ wealthy, sandbox }) => {
    await wealthy.openAccount(inventIdentity(9_902_372), 'R5');
    await wealthy.trade('/cash/top-up', { amount: '2000000' });
    await qualify(wealthy, await StaffMember.signIn(sandbox, 'compliance'));
  }),
  daysAgo(213, async (demo) => {
    const request = await requestedYesterday(demo, VALUE_FUND.code, '1500000');
    await callBack(await StaffMember.signIn(demo.sandbox, 'compliance'), request, 'confirmed');
  }),
  daysAgo(30, ({ wealthy }) => wealthy.trade('/cash/top-up', { amount: '2000000' })),
  atLast((demo) => requestedYesterday(demo, GROWTH_FUND.code, '1000000')),
  atLast(async ({ newInvestor }) => applyWithProof(await newInvestor('R5'))),
];

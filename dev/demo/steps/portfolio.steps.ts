import type { Page } from '@hecang/domain/api/page.schema';
import type { Institution } from '@hecang/domain/portfolio/portfolio.schema';
import type { ManagedPortfolio } from '@hecang/domain/portfolio/publishing.schema';
import { StaffMember } from '../../sandbox/staff-member';
import { atFirst, daysAgo, type Demo, type DemoStep } from '../demo-step';
import { FEATURED_FUNDS } from '../featured-funds';
import {
  componentsOf,
  inventPortfolios,
  inventRebalance,
  type InventedPortfolio,
} from '../portfolios';

type Take = DemoStep['take'];
type Percents = Partial<Record<keyof typeof FEATURED_FUNDS, number>>;

/** The first to be launched. The seasoned investor holds it, and has yet to follow its last version. */
const FEATURED_PATH = '/portfolios/1';

const ofFeatured = (percents: Percents): InventedPortfolio['portfolio']['components'] =>
  Object.entries(percents).flatMap(([name, percent]) =>
    componentsOf({ [FEATURED_FUNDS[name as keyof Percents].code]: percent }),
  );

const FEATURED: InventedPortfolio = {
  institution: {
    name: '知秋投顾',
    introduction: '持牌基金投顾机构，主张用分散配置和定期再平衡，换取拿得住的长期回报。',
  },
  portfolio: {
    name: '知秋四季均衡',
    description: '债券打底，搭配宽基指数、红利和成长基金，每季度检视一次，适合持有两年以上。',
    minAmount: '500',
    components: ofFeatured({ bond: 40, index: 25, hybrid: 20, money: 15 }),
  },
};

async function launchAll({ sandbox, size }: Demo): Promise<void> {
  const operator = await StaffMember.signIn(sandbox, 'operations');
  for (const { institution, portfolio } of [FEATURED, ...inventPortfolios(size)]) {
    const { id } = await operator.post<Institution>('/staff/institutions', institution);
    await operator.post('/staff/portfolios', { ...portfolio, institutionId: id, onSale: true });
  }
}

/** Every other portfolio in turn, so that they do not all rebalance on the same days. */
const rebalanceOthers =
  (turn: 0 | 1): Take =>
  async ({ sandbox }) => {
    const operator = await StaffMember.signIn(sandbox, 'operations');
    const { items } = await operator.get<Page<ManagedPortfolio>>('/staff/portfolios');
    for (const [index, portfolio] of items.entries()) {
      if (index % 2 !== turn || portfolio.name === FEATURED.portfolio.name) continue;
      const next = inventRebalance(portfolio, index);
      await operator.post(`/staff/portfolios/${portfolio.id}/versions`, next);
    }
  };

const publish =
  (version: number, reason: string, percents: Percents): Take =>
  async ({ sandbox }) => {
    const operator = await StaffMember.signIn(sandbox, 'operations');
    const components = ofFeatured(percents);
    await operator.post(`/staff${FEATURED_PATH}/versions`, { version, reason, components });
  };

const buy =
  (amount: string): Take =>
  ({ seasoned }) =>
    seasoned.trade(`${FEATURED_PATH}/buy`, { amount, source: 'bank' });

export const portfolioSteps: DemoStep[] = [
  atFirst(launchAll),
  daysAgo(270, rebalanceOthers(0)),
  // These lots turn 180 days old within the demo's first week, so waiting lowers their fee.
  daysAgo(176, buy('20000')),
  daysAgo(152, rebalanceOthers(1)),
  daysAgo(
    95,
    publish(2, '利率处于低位，货币基金的吸引力下降，换入分红稳定的红利基金。', {
      bond: 40,
      index: 25,
      hybrid: 20,
      dividend: 15,
    }),
  ),
  daysAgo(95, ({ seasoned }) => seasoned.trade(`${FEATURED_PATH}/rebalance`)),
  daysAgo(75, rebalanceOthers(0)),
  daysAgo(26, rebalanceOthers(1)),
  daysAgo(
    1,
    publish(3, '成长风格的波动加大，降低其仓位；加入海外指数，分散单一市场的风险。', {
      bond: 45,
      index: 20,
      dividend: 15,
      hybrid: 10,
      qdii: 10,
    }),
  ),
];

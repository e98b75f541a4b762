import { fractionOf, sum } from '@hecang/domain/number/decimal';
import type { Component } from '@hecang/domain/portfolio/portfolio.schema';
import type {
  NewPortfolio,
  NewVersion,
  SaveInstitutionRequest,
} from '@hecang/domain/portfolio/publishing.schema';
import type { DemoSize } from '../server/dev-state.queries';
import { STORY_DAYS } from './demo-step';
import { Dice, nth, words } from './dice';
import { BRANDS } from './market/companies';
import { inventFunds } from './market/invent-funds';
import type { InventedFund } from './market/invented-fund';

const INSTITUTIONS = { full: 23, small: 3 };
const KINDS = words('投顾 证券 财富 资管');
const INTRODUCTIONS = [
  '持牌基金投顾机构，以大类资产配置为核心，先定股债比例，再精选基金。',
  '研究团队长期跟踪基金经理，偏好风格稳定、经历过完整牛熊的老将。',
  '用量化模型控制组合的波动和回撤，按纪律再平衡，不追逐短期热点。',
  '专注家庭财富规划，按每笔钱的用途和期限设计组合。',
  '坚持低成本、宽分散，只在配置明显偏离目标时才调仓。',
];

/** `mix` has each fund's type and its weight in percent. */
// prettier-ignore
const STRATEGIES = [
  { title: '稳健理财', mix: 'bond:40 bond:30 money:20 hybrid:10', description: '以纯债和货币基金打底，少量参与股市，适合半年以上不用的钱。' },
  { title: '成长先锋', mix: 'equity:30 hybrid:25 hybrid:25 index:20', description: '集中配置成长风格的主动基金，波动较大，适合三年以上的投资。' },
  { title: '股债平衡', mix: 'bond:30 hybrid:25 index:25 bond:20', description: '股债各半，涨多了就卖一点，跌多了就补一点，适合持有两年以上。' },
  { title: '指数精选', mix: 'index:35 index:25 index:25 bond:15', description: '用低费率的指数基金分散持有宽基和行业，力争跟上市场的长期回报。' },
  { title: '全球配置', mix: 'qdii:25 index:25 bond:20 qdii:15 hybrid:15', description: '同时持有境内外的股票和债券，减少对单一市场的依赖。' },
  { title: '活钱增强', mix: 'money:40 money:30 bond:20 bond:10', description: '七成货币基金加三成债券基金，波动很小，适合随时可能用到的钱。' },
  { title: '安心养老', mix: 'bond:35 hybrid:20 bond:20 index:15 money:10', description: '为十年以上的养老储蓄设计，以债券为主，用股票抵御通胀。' },
];

export interface InventedPortfolio {
  institution: SaveInstitutionRequest;
  portfolio: Omit<NewPortfolio, 'institutionId' | 'onSale'>;
}

export const componentsOf = (percents: Record<string, number>): Component[] =>
  Object.entries(percents).map(([fundCode, percent]) => ({
    fundCode,
    weight: fractionOf(percent),
  }));

const isFit = (fund: InventedFund): boolean =>
  fund.age > STORY_DAYS + 30 &&
  fund.status === 'open' &&
  !fund.holdingDays &&
  fund.name.endsWith('A');

/** The small market may lack a second fund of a type, and then the first takes both weights. */
function pickFunds(mix: string, funds: readonly InventedFund[], dice: Dice): Component[] {
  const percents: Record<string, number> = {};
  for (const [type, percent] of words(mix).map((slot) => slot.split(':'))) {
    const ofType = funds.filter((fund) => fund.type === type);
    const unused = ofType.filter(({ code }) => !(code in percents));
    const { code } = dice.pick(unused.length > 0 ? unused : ofType);
    percents[code] = (percents[code] ?? 0) + Number(percent);
  }
  return componentsOf(percents);
}

export function inventPortfolios(size: DemoSize): InventedPortfolio[] {
  const funds = inventFunds(size).filter(isFit);
  return BRANDS.slice(-INSTITUTIONS[size]).map((brand, index) => {
    const { title, mix, description } = nth(STRATEGIES, index);
    const dice = new Dice(index);
    return {
      institution: { name: brand + nth(KINDS, index), introduction: nth(INTRODUCTIONS, index) },
      portfolio: {
        name: brand + title,
        description,
        minAmount: dice.pick(['100', '500', '1000']),
        components: pickFunds(mix, funds, dice),
      },
    };
  });
}

const REASONS = [
  '第一大持仓占比偏高，适当降低，使组合更加分散。',
  '季度检视后微调各基金的比例，组合的风险定位不变。',
  '根据最新的估值和利率水平，把部分仓位换到性价比更高的品种。',
];

/** Moves five points from the heaviest fund to the lightest. */
export function inventRebalance(current: Omit<NewVersion, 'reason'>, serial: number): NewVersion {
  const shifts = { 0: '-0.05', [current.components.length - 1]: '0.05' };
  return {
    version: current.version + 1,
    reason: nth(REASONS, serial + current.version),
    components: current.components.map(({ fundCode, weight }, index) => ({
      fundCode,
      weight: sum([weight, shifts[index] ?? 0]).toFixed(),
    })),
  };
}

import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { words, type Dice } from '../dice';
import { INDICES, type InventedIndex } from './indices';
import { scaled, type Motion } from './motion';
import { BOND_MARKET, STOCK_MARKET, THEMES, type Theme } from './themes';

/** What a fund invests in and charges, whichever company runs it. */
export interface Product {
  /** The fund's name between the brand and the class. */
  title: string;
  type: FundType;
  category: string;
  riskLevel: RiskLevel;
  /** In percent. `service` is what its C class pays each year in place of the subscription fee. */
  fees: { subscription: number; management: number; custody: number; service: number };
  motion: Motion;
  /** How far one manager's results stray from the others'. */
  ownVolatility: number;
  theme?: Theme;
  trackedIndex?: InventedIndex;
  holdingDays?: number;
}

const ACTIVE_FEES = { subscription: 1.5, management: 1.2, custody: 0.2, service: 0.6 };
const INDEX_FEES = { subscription: 1.2, management: 0.5, custody: 0.1, service: 0.25 };
const BOND_FEES = { subscription: 0.8, management: 0.3, custody: 0.1, service: 0.3 };
const MONEY_FEES = { subscription: 0, management: 0.25, custody: 0.05, service: 0.25 };

export const hybrid = (title: string, theme: Theme): Product => ({
  title: `${title}混合`,
  type: 'hybrid',
  category: '混合型-偏股',
  riskLevel: 'R4',
  fees: ACTIVE_FEES,
  motion: { yearlyDrift: 0.06, factors: scaled([STOCK_MARKET, theme.factor], 0.8) },
  ownVolatility: 0.006,
  theme,
});

export const equity = (title: string, theme: Theme): Product => ({
  ...hybrid(title, theme),
  title: `${title}股票`,
  type: 'equity',
  category: '股票型',
  motion: { yearlyDrift: 0.06, factors: [STOCK_MARKET, theme.factor] },
});

export const privateFund = (title: string, theme: Theme): Product => ({
  ...hybrid(title, theme),
  title: `${title}私募证券投资基金`,
  type: 'private',
  category: '私募-股票策略',
  riskLevel: 'R5',
  fees: { ...ACTIVE_FEES, subscription: 1, management: 1.5 },
  holdingDays: 180,
});

export const bond = (title: string): Product => ({
  title: `${title}债券`,
  type: 'bond',
  category: title.includes('短债') ? '债券型-中短债' : '债券型-长债',
  riskLevel: 'R2',
  fees: BOND_FEES,
  motion: { yearlyDrift: 0.034, factors: scaled([BOND_MARKET], title.includes('短债') ? 0.4 : 1) },
  ownVolatility: 0.0002,
});

const convertibleBond = (): Product => ({
  ...bond('可转债'),
  category: '债券型-可转债',
  riskLevel: 'R3',
  motion: { yearlyDrift: 0.04, factors: [BOND_MARKET, ...scaled([STOCK_MARKET], 0.4)] },
  ownVolatility: 0.0015,
});

const lockedHybrid = (title: string): Product => ({
  ...convertibleBond(),
  title: `${title}一年持有期混合`,
  type: 'hybrid',
  category: '混合型-偏债',
  holdingDays: 365,
});

export const money = (title: string): Product => ({
  title: `${title}货币`,
  type: 'money',
  category: '货币型-普通货币',
  riskLevel: 'R1',
  fees: MONEY_FEES,
  motion: { yearlyDrift: 0.028, factors: [] },
  ownVolatility: 0,
});

export function tracker(index: InventedIndex, form = '指数'): Product {
  const title = index.name.replace(/指数?$/, '') + form;
  const product = {
    fees: INDEX_FEES,
    motion: { ...index.motion, factors: scaled(index.motion.factors, 0.95) },
    ownVolatility: form === '指数增强' ? 0.0015 : 0.0002,
    trackedIndex: index,
  };
  return index.region === 'domestic'
    ? { ...product, title, type: 'index', category: '指数型-股票', riskLevel: 'R3' }
    : { ...product, title: `${title}(QDII)`, type: 'qdii', category: 'QDII-指数', riskLevel: 'R4' };
}

const STEADY_WORDS = words('稳健 安泰 丰利 添益 恒盛 聚利 瑞享 信泽 裕祥 悦享');
const MONEY_TITLES = words('现金添益 日日盈 安心宝 天添金 薪享');
const indicesIn = (region: string): InventedIndex[] =>
  Object.values(INDICES).filter((index) => index.region === region);

/** The kinds come in about the shares that they have of the real market. */
export function inventProduct(dice: Dice): Product {
  const theme = dice.pick(Object.values(THEMES));
  const percentile = dice.between(0, 100);
  if (percentile < 32) return hybrid(dice.pick(theme.titles), theme);
  if (percentile < 44) return equity(dice.pick(theme.titles), theme);
  if (percentile < 64) return bond(dice.pick(STEADY_WORDS) + dice.pick(['纯债', '短债', '中短债']));
  if (percentile < 66) return convertibleBond();
  if (percentile < 70) return lockedHybrid(dice.pick(STEADY_WORDS));
  if (percentile < 76) return money(dice.pick(MONEY_TITLES));
  if (percentile < 83) return tracker(dice.pick(indicesIn('overseas')));
  return tracker(dice.pick(indicesIn('domestic')), dice.pick(['指数', '指数增强', 'ETF联接']));
}

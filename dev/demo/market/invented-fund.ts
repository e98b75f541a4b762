import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { Dice } from '../dice';
import { BRANDS, managerName, MANAGERS_PER_COMPANY } from './companies';
import type { Product } from './products';

export interface InventedFund extends Product, Pick<FundTerms, 'status' | 'currency'> {
  code: string;
  name: string;
  /** Shared by the classes of one fund, which hold the same portfolio. */
  seed: number;
  company: string;
  managers: string[];
  discountExcluded: boolean;
  /** Days from its launch to the demo's first day. */
  age: number;
  /** In yuan. */
  size: number;
  dailyCap?: number;
  /** The months in which it pays. */
  dividendMonths?: number[];
  /** Days from a two-for-one split to the demo's first day. */
  splitAge?: number;
}

export const FIVE_YEARS = 1_840;

/** Each manager keeps to one kind of fund: these are ranges of a company's managers. */
const DESKS = {
  equity: [0, 3],
  hybrid: [1, 6],
  private: [0, 0],
  bond: [7, 8],
  money: [9, 9],
  index: [10, 11],
  qdii: [11, 11],
} as const;

function inventAge(dice: Dice): number {
  const percentile = dice.between(0, 100);
  if (percentile < 2) return dice.whole(20, 300);
  if (percentile < 5) return dice.whole(FIVE_YEARS, FIVE_YEARS + 200);
  if (percentile < 9) return dice.whole(740, 1_200);
  return dice.whole(405, 435);
}

/** The A class, or the only one. */
export function launch(code: string, brand: string, product: Product): InventedFund {
  const seed = Number(code);
  const dice = new Dice(seed);
  const [firstSeat, lastSeat] = DESKS[product.type];
  const company = BRANDS.includes(brand) ? BRANDS.indexOf(brand) : BRANDS.length + (seed % 20);
  const manager = (): string =>
    managerName(company * MANAGERS_PER_COMPANY + dice.whole(firstSeat, lastSeat));
  return {
    ...product,
    code,
    name: `${brand}${product.title}A`,
    seed,
    company: `${brand}基金`,
    managers: [...new Set(dice.chance(0.25) ? [manager(), manager()] : [manager()])],
    status: 'open',
    currency: 'CNY',
    discountExcluded: false,
    age: inventAge(dice),
    size: Math.round(10 ** dice.between(3.8, 6.1)) * (product.type === 'money' ? 100_000 : 10_000),
    motion: {
      yearlyDrift: product.motion.yearlyDrift * (product.trackedIndex ? 1 : dice.between(0.8, 1.2)),
      factors: [...product.motion.factors, { seed, volatility: product.ownVolatility }],
    },
  };
}

const nextCode = (fund: InventedFund): string => String(Number(fund.code) + 1);

export const classC = (fund: InventedFund): InventedFund => ({
  ...fund,
  code: nextCode(fund),
  name: fund.name.replace(/A$/, 'C'),
  fees: { ...fund.fees, subscription: 0 },
  discountExcluded: false,
  size: Math.round(fund.size * 0.37),
  motion: { ...fund.motion, yearlyDrift: fund.motion.yearlyDrift - fund.fees.service / 100 },
});

export const dollarClass = (fund: InventedFund): InventedFund => ({
  ...fund,
  code: nextCode(fund),
  name: fund.name.replace(/A$/, '美元现汇'),
  currency: 'USD',
  size: Math.round(fund.size * 0.08),
});

import Big from 'big.js';
import { addDays, type BusinessDate } from '../calendar/business-date';
import { toMoney, yuan, type Decimal } from '../number/decimal';
import type { TermRate } from './term-rate.schema';

export const TERM_PRODUCT = { name: '短期理财', riskLevel: 'R1', minDays: 7, maxDays: 60 } as const;

const DAYS_IN_ANY_YEAR = 365;

export interface DepositTerms {
  principal: Decimal;
  rate: Decimal;
  termDays: number;
  startDate: BusinessDate;
}

export const interestOf = (terms: Omit<DepositTerms, 'startDate'>): Decimal =>
  toMoney(Big(terms.principal).times(terms.rate).times(terms.termDays).div(DAYS_IN_ANY_YEAR));

/** Holiday or not. */
export const maturityOf = (terms: Pick<DepositTerms, 'startDate' | 'termDays'>): BusinessDate =>
  addDays(terms.startDate, terms.termDays);

export const rateFor = (bands: readonly TermRate[], termDays: number): Decimal | undefined =>
  bands.find((band) => band.fromDays <= termDays && termDays <= band.toDays)?.rate;

/** Each term of a fixed-income product is a band of one length. */
export const bandsOf = (terms: readonly { termDays: number; rate: Decimal }[]): TermRate[] =>
  terms.map(({ termDays, rate }) => ({ fromDays: termDays, toDays: termDays, rate }));

/** `0.0365` → `3.65%` */
export const rateText = (rate: Decimal): string => `${Big(rate).times(100).toFixed(2)}%`;

/** For a progress bar. */
export const soldPercent = ({ quota, remaining }: { quota: Decimal; remaining: Decimal }): number =>
  Big(quota).minus(remaining).times(100).div(quota).round(0, Big.roundDown).toNumber();

/** Why this much of a fixed-income product cannot be bought, or `null` when it can. */
export function purchaseFault(
  product: { onSale: boolean; minAmount: Decimal; remaining: Decimal },
  amount: Decimal = product.minAmount,
): { code: string; reason: string } | null {
  if (!product.onSale) return { code: 'NOT_ON_SALE', reason: '该产品已停售' };
  if (Big(product.remaining).lt(product.minAmount)) {
    return { code: 'SOLD_OUT', reason: '该产品已售罄' };
  }
  if (Big(amount).lt(product.minAmount)) {
    return { code: 'BELOW_MINIMUM', reason: `该产品 ${yuan(product.minAmount)} 起购` };
  }
  return Big(amount).gt(product.remaining)
    ? { code: 'QUOTA_EXCEEDED', reason: `剩余额度不足，最多还可买入 ${yuan(product.remaining)}` }
    : null;
}

import Big from 'big.js';
import { toMoney, type Decimal } from '../number/decimal';
import type { FundTerms } from './fund-terms.schema';

const DISCOUNT = '0.1';

export interface FeeTerms {
  standardFeeRate: Decimal;
  discountExcluded: boolean;
}

export interface SubscriptionFee {
  fee: Decimal;
  /** What the fee would be with no discount. */
  standardFee: Decimal;
}

/** A fund whose fee is nil or unknown has nothing to discount. */
export const isDiscounted = (fund: Pick<FundTerms, keyof FeeTerms>): boolean =>
  !fund.discountExcluded && Number(fund.standardFeeRate) > 0;

export const chargedFeeRate = ({ standardFeeRate, discountExcluded }: FeeTerms): Decimal =>
  discountExcluded ? standardFeeRate : Big(standardFeeRate).times(DISCOUNT).toFixed();

export const feeAtRate = (amount: Decimal, rate: Decimal): Decimal =>
  toMoney(Big(amount).times(rate));

export const subscriptionFee = (amount: Decimal, terms: FeeTerms): SubscriptionFee => ({
  fee: feeAtRate(amount, chargedFeeRate(terms)),
  standardFee: feeAtRate(amount, terms.standardFeeRate),
});

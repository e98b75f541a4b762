import Big from 'big.js';
import { toMoney, type Decimal } from '../number/decimal';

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

export const chargedFeeRate = ({ standardFeeRate, discountExcluded }: FeeTerms): Decimal =>
  discountExcluded ? standardFeeRate : Big(standardFeeRate).times(DISCOUNT).toFixed();

export const subscriptionFee = (amount: Decimal, terms: FeeTerms): SubscriptionFee => ({
  fee: toMoney(Big(amount).times(chargedFeeRate(terms))),
  standardFee: toMoney(Big(amount).times(terms.standardFeeRate)),
});

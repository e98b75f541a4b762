import Big from 'big.js';
import { larger, type Decimal } from '../number/decimal';

const PER_UNIT = Big('0.0001');

export interface Accrual {
  /** Whole fen to credit, never negative. */
  income: Decimal;
  /** What goes into the next day: the part under a fen, or a loss still to be made up. */
  carry: Decimal;
}

/** One day's income on cash, or on a money fund's units. */
export function accrueIncome(
  earning: Big.BigSource,
  incomePer10k: Big.BigSource,
  carry: Big.BigSource,
): Accrual {
  const due = Big(earning).times(incomePer10k).times(PER_UNIT).plus(carry);
  const income = larger(due, 0).round(2, Big.roundDown);
  return { income: income.toFixed(2), carry: due.minus(income).toFixed() };
}

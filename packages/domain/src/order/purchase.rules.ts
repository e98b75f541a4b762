import Big from 'big.js';
import type { FundTerms } from '../fund/fund-terms.schema';
import { larger, quotient, toUnits, yuan, type Decimal } from '../number/decimal';

/** The fee comes out of the amount. */
export const unitsBought = (amount: Decimal, fee: Decimal, nav: Decimal): Decimal =>
  toUnits(quotient(Big(amount).minus(fee), nav, 2));

export const minimumFault = (
  { minAmount }: Pick<FundTerms, 'minAmount'>,
  amount: Decimal,
): string | null => (Big(amount).lt(minAmount) ? `该基金 ${yuan(minAmount)} 起购` : null);

/** `bought` is what the investor's other orders of the same trade date put into the fund. */
export function dailyCapFault(
  { dailyCap }: Pick<FundTerms, 'dailyCap'>,
  amount: Decimal,
  bought: Big.BigSource = 0,
): string | null {
  if (dailyCap === null) return null;
  const room = larger(Big(dailyCap).minus(bought), 0);
  if (room.gte(amount)) return null;
  const cap = `该基金每个交易日限购 ${yuan(dailyCap)}`;
  return room.eq(dailyCap) ? cap : `${cap}，您还可买入 ${yuan(room)}`;
}

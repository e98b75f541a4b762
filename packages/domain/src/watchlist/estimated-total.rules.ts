import Big from 'big.js';
import type { Fund } from '../fund/fund.schema';
import type { Holding } from '../holding/holding.schema';
import { sum, toMoney, type Decimal } from '../number/decimal';

type Quoted = Pick<Fund, 'code' | 'nav' | 'estimate' | 'estimateChange'>;

export interface EstimatedTotal {
  /** Null when no fund has an estimate. */
  value: Decimal | null;
  /** How many funds have none. They are left out, and never counted as unchanged. */
  leftOut: number;
}

function totalOf(
  figures: (Big.BigSource | null)[],
  combine: (known: Big.BigSource[]) => Decimal,
): EstimatedTotal {
  const known = figures.filter((figure) => figure !== null);
  const leftOut = figures.length - known.length;
  return { value: known.length > 0 ? combine(known) : null, leftOut };
}

export const averageEstimatedChange = (funds: readonly Quoted[]): EstimatedTotal =>
  totalOf(
    funds.map((fund) => fund.estimateChange),
    (changes) => sum(changes).div(changes.length).toFixed(),
  );

/** What today would add to those of the funds that are held. Null when none is. */
export function estimatedProfit(
  funds: readonly Quoted[],
  holdings: readonly Pick<Holding, 'fundCode' | 'units'>[],
): EstimatedTotal | null {
  const profits = funds.flatMap(({ code, nav, estimate, estimateChange }) => {
    const units = holdings.filter((held) => held.fundCode === code).map((held) => held.units);
    if (units.length === 0) return [];
    // With no change to show, the NAV is older than the last trading day.
    const known = estimateChange !== null && estimate !== null && nav !== null;
    return [known ? Big(estimate).minus(nav).times(sum(units)) : null];
  });
  return profits.length > 0 ? totalOf(profits, (known) => toMoney(sum(known))) : null;
}

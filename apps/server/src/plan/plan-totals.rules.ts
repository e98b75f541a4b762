import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import { splitLot, unitsIn } from '@hecang/domain/holding/lot.rules';
import { sum, toMoney, toNav, toUnits } from '@hecang/domain/number/decimal';
import type { PlanTotals } from '@hecang/domain/plan/plan.schema';
import type { PaidRun } from './plan-run.queries';

/** Units follow later splits, so that the average cost compares with the latest NAV. */
export function planTotals(runs: readonly PaidRun[], splits: readonly Distribution[]): PlanTotals {
  const lots = runs.flatMap(({ tradeDate, units, ...run }) =>
    units === null
      ? []
      : splits
          .filter(({ date }) => date > tradeDate)
          .reduce((lot, { splitRatio }) => splitLot(lot, splitRatio), { ...run, units }),
  );
  const [cost, units] = [sum(lots.map((lot) => lot.cost)), unitsIn(lots)];
  return {
    invested: toMoney(sum(runs.map((run) => run.cost))),
    runCount: runs.length,
    units: toUnits(units),
    averageCost: lots.length > 0 ? toNav(cost.div(units)) : null,
  };
}

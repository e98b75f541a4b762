import type Big from 'big.js';
import { addDays, daysBetween, type BusinessDate } from '../calendar/business-date';
import { takeFromLots, unitsIn } from '../holding/lot.rules';
import { toMoney } from '../number/decimal';
import type { CashPlan } from './cash-need.schema';
import { proceedsOf, raise, type Raised, type Sources } from './raise.rules';
import type { Timing } from './withdrawal.rules';

function afterSales({ inflows, stocks }: Sources, { sales }: Raised): Sources {
  const left = stocks.map((stock) => {
    const sold = unitsIn(sales.filter((sale) => sale.stock === stock));
    return { ...stock, lots: takeFromLots(stock.lots, sold).left };
  });
  return {
    inflows: [...inflows, ...sales.map(proceedsOf)],
    stocks: left.filter((stock) => stock.lots.length > 0),
  };
}

/** What becomes of the part that misses the deadline, once the plan's own sales are made. */
export function shortfallOf(
  timing: Timing,
  sources: Sources,
  wanted: Big,
  raised: Raised,
): Pick<CashPlan, 'late' | 'lacking'> {
  if (raised.amount.eq(wanted)) return { late: null, lacking: toMoney(0) };
  const left = afterSales(sources, raised);
  const mostBy = (deadline: BusinessDate): Big =>
    raise({ ...timing, deadline }, left, wanted).amount;
  let [tooSoon, enough] = [timing.deadline, timing.calendar.lastKnownDate];
  const most = mostBy(enough);
  const lacking = toMoney(wanted.minus(most));
  if (most.eq(raised.amount)) return { late: null, lacking };

  // The answer is mostly a day or two away, so the stride starts small and doubles.
  for (let stride = 1; daysBetween(tooSoon, enough) > 1; stride *= 2) {
    const day = addDays(tooSoon, Math.min(stride, Math.floor(daysBetween(tooSoon, enough) / 2)));
    if (mostBy(day).gte(most)) enough = day;
    else tooSoon = day;
  }
  return { late: { amount: toMoney(most.minus(raised.amount)), date: enough }, lacking };
}

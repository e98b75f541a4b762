import type Big from 'big.js';
import type { BusinessDate } from '../calendar/business-date';
import { takeFromLots, unitsIn } from '../holding/lot.rules';
import { toMoney } from '../number/decimal';
import type { CashPlan } from './cash-need.schema';
import { firstDayWhen } from './first-day-when';
import { canRaise, proceedsOf, raise, type Raised, type Sources } from './raise.rules';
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

const withoutFees = ({ inflows, stocks }: Sources): Sources => ({
  inflows,
  stocks: stocks.map((stock) => ({ ...stock, fund: { ...stock.fund, redemptionLadder: [] } })),
});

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
  const bounds = { failing: timing.deadline, passing: timing.calendar.lastKnownDate };
  const most = mostBy(bounds.passing);
  if (most.eq(raised.amount)) return { late: null, lacking: toMoney(wanted.minus(most)) };

  // When no wait is long enough, the day to name is the first by which everything can be out.
  const isEnough = most.eq(wanted);
  const tested = isEnough ? left : withoutFees(left);
  const date = firstDayWhen((deadline) => canRaise({ ...timing, deadline }, tested, most), bounds);
  const byThen = isEnough ? wanted : mostBy(date);
  const amount = toMoney(byThen.minus(raised.amount));
  return { late: { amount, date }, lacking: toMoney(wanted.minus(byThen)) };
}

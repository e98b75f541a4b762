import type {
  BacktestOutcome,
  BacktestQuery,
  BacktestResult,
} from '@hecang/domain/backtest/backtest.schema';
import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import { MONEY_FUND_NAV } from '@hecang/domain/fund/fund-terms.rules';
import type { Ladder } from '@hecang/domain/fund/fund-terms.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { isAnnualised, xirr } from '@hecang/domain/insight/xirr.rules';
import { toMoney, toUnits, type Decimal } from '@hecang/domain/number/decimal';
import { orderDates } from '@hecang/domain/order/order-dates.rules';
import { priceLots, valueOfUnits } from '@hecang/domain/order/sale.rules';
import { scheduledAfter } from '@hecang/domain/plan/schedule.rules';
import type { FundPast } from './fund-past';
import { PaperHolding } from './paper-holding';

/** About one for each point of a phone's width. */
const CHART_POINTS = 300;

/** A plan as if it had been set up on `start`. */
export interface PastPlan extends Omit<BacktestQuery, 'months'> {
  start: BusinessDate;
  calendar: TradingCalendar;
}

interface PlanDay {
  date: BusinessDate;
  nav: Decimal;
  incomePer10k: Decimal | null;
  distributions: Distribution[];
  isTradingDay: boolean;
  isRun: boolean;
}

/** From the first run on. A run or a distribution on a day with no NAV takes the next NAV. */
function planDays({ fund, days, distributions }: FundPast, plan: PastPlan): PlanDay[] {
  const isMoney = fund.type === 'money';
  const planned: PlanDay[] = [];
  let dueOn = scheduledAfter(plan, plan.start);
  for (const { date, value } of days) {
    const isTradingDay = plan.calendar.isTradingDay(date);
    const isRun = isTradingDay && date >= dueOn;
    if (isRun) dueOn = scheduledAfter(plan, date);
    else if (planned.length === 0) continue;
    const previous = planned.at(-1)?.date ?? date;
    planned.push({
      date,
      nav: isMoney ? MONEY_FUND_NAV : value,
      incomePer10k: isMoney ? value : null,
      distributions: distributions.filter((each) => each.date > previous && each.date <= date),
      isTradingDay,
      isRun,
    });
  }
  return planned;
}

const isCharted = (index: number, { length }: readonly PlanDay[]): boolean =>
  index % Math.ceil(length / CHART_POINTS) === 0 || index === length - 1;

/** Takes a holding through the days, and answers with its return on those that are charted. */
function liveThrough(
  holding: PaperHolding,
  days: readonly PlanDay[],
  purchaseOn: (day: PlanDay) => Decimal | false,
): Decimal[] {
  let idle = '0';
  let roughReturnAt = holding.roughReturns();
  const returns: Decimal[] = [];
  days.forEach((day, index) => {
    const { date, nav, incomePer10k } = day;
    if (day.isTradingDay) idle = '0';
    if (incomePer10k) holding.earn(incomePer10k, idle);
    for (const distribution of day.distributions) holding.receive(distribution, nav);
    const amount = purchaseOn(day);
    if (amount) idle = holding.buy(date, amount, nav);
    if (amount || incomePer10k || day.distributions.length > 0) {
      roughReturnAt = holding.roughReturns();
    }
    // The line ends on the very figure that is stated beside it.
    if (index === days.length - 1) returns.push(returnAt(holding, nav));
    else if (isCharted(index, days)) returns.push(toFraction(roughReturnAt(nav)));
  });
  return returns;
}

const returnAt = (holding: PaperHolding, nav: Decimal): Decimal =>
  toFraction(holding.profitAt(nav).toNumber() / holding.invested.toNumber());

function outcomeOf(
  holding: PaperHolding,
  end: Record<'from' | 'to' | 'confirmDate', BusinessDate> & { nav: Decimal; ladder: Ladder },
): BacktestOutcome {
  const units = toUnits(holding.units);
  const marketValue = valueOfUnits(units, end.nav);
  const flows = [...holding.flows, { date: end.to, amount: Number(marketValue) }];
  const yearly = isAnnualised(daysBetween(end.from, end.to)) ? xirr(flows) : null;
  return {
    units,
    marketValue,
    dividends: toMoney(holding.dividends),
    subscriptionFees: toMoney(holding.fees),
    redemptionFee: priceLots(holding.lots, end).fee,
    profit: toMoney(holding.profitAt(end.nav)),
    totalReturn: returnAt(holding, end.nav),
    yearlyReturn: yearly === null ? null : toFraction(yearly),
  };
}

/** Null when no run falls within the fund's history. */
export function replayPlan(past: FundPast, wanted: PastPlan): BacktestResult | null {
  const { fund, feeRate } = past;
  const launch = past.days[0]?.date ?? wanted.start;
  const shortened = launch > wanted.start;
  const days = planDays(past, shortened ? { ...wanted, start: launch } : wanted);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;

  const confirmDateOf = (date: BusinessDate): BusinessDate =>
    orderDates(wanted.calendar, date, { fund }).confirmDate;
  const terms = { feeRate, confirmDateOf, reinvests: wanted.dividendMode === 'reinvest' };
  const [plan, lumpSum] = [new PaperHolding(terms), new PaperHolding(terms)];
  const planReturns = liveThrough(plan, days, (day) => day.isRun && wanted.amount);
  const invested = toMoney(plan.invested);
  const lumpSumReturns = liveThrough(lumpSum, days, (day) => day === first && invested);

  const span = { from: first.date, to: last.date };
  const sale = { nav: last.nav, ladder: fund.redemptionLadder };
  const end = { ...span, ...sale, confirmDate: confirmDateOf(last.date) };
  const charted = days.filter((_day, index) => isCharted(index, days));
  return {
    ...span,
    shortened,
    invested,
    runCount: days.filter((day) => day.isRun).length,
    plan: outcomeOf(plan, end),
    lumpSum: outcomeOf(lumpSum, end),
    points: charted.map(({ date }, index) => ({
      date,
      plan: planReturns[index] as Decimal,
      lumpSum: lumpSumReturns[index] as Decimal,
    })),
  };
}

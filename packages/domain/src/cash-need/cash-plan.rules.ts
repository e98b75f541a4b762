import Big from 'big.js';
import { dateOf } from '../calendar/business-date';
import type { TradingCalendar } from '../calendar/trading-calendar';
import { larger, sum, toMoney, type Decimal } from '../number/decimal';
import { type CashNeed, type CashPlan, type Incoming } from './cash-need.schema';
import { raise } from './raise.rules';
import { saleSteps } from './sale-step.rules';
import { shortfallOf } from './shortfall.rules';
import { stocksOf, type HeldFund } from './stock.rules';
import { planWithdrawals, totalOf } from './withdrawal.rules';

/** All that an investor can meet a need with, at one moment. */
export interface Means {
  now: Date;
  balance: Decimal;
  instantRemaining: Decimal;
  withdrawalsHeldUntil: string | null;
  /** Soonest first. */
  incoming: readonly Incoming[];
  holdings: readonly HeldFund[];
  /** What has already left for the bank toward this need. */
  sent: Decimal;
}

/** The first of `incoming` that it takes to cover an amount. */
const reliedOn = (incoming: readonly Incoming[], amount: Big): Incoming[] =>
  incoming.filter((_one, index) => totalOf(incoming.slice(0, index)).lt(amount));

export function planCash(calendar: TradingCalendar, means: Means, need: CashNeed): CashPlan {
  const { now, balance, instantRemaining, incoming, sent } = means;
  const heldUntil = new Date(means.withdrawalsHeldUntil ?? now);
  const opensAt = heldUntil > now ? heldUntil : now;
  const timing = { calendar, now, opensAt, instantRemaining, deadline: need.date };
  const inflows = [{ date: dateOf(now), amount: balance }, ...incoming];
  const sources = { inflows, stocks: stocksOf(means.holdings, dateOf(now)) };
  const wanted = larger(Big(need.amount).minus(sent), 0);

  const raised = raise(timing, sources, wanted);
  const sales = saleSteps(timing, raised.sales);
  const payouts = sales.filter((sale) => sale.destination === 'bank');
  const proceeds = sales
    .filter((sale) => sale.destination === 'cash')
    .map(({ arrivalDate, amount }) => ({ date: arrivalDate, amount }));
  const throughCash = raised.amount.minus(totalOf(payouts));
  const withdrawals = planWithdrawals(timing, [...inflows, ...proceeds], throughCash);
  const awaited = reliedOn(incoming, throughCash.minus(totalOf(proceeds)).minus(balance));
  const arrivals = [...payouts, ...withdrawals].map((step) => step.arrivalDate).sort();
  return {
    amount: need.amount,
    date: need.date,
    sent,
    reachable: toMoney(Big(need.amount).minus(wanted).plus(raised.amount)),
    fee: toMoney(sum(sales.map((sale) => sale.fee))),
    arrivalDate: arrivals.at(-1) ?? null,
    steps: [...awaited, ...sales, ...withdrawals].sort((a, b) => a.date.localeCompare(b.date)),
    ...shortfallOf(timing, sources, wanted, raised),
    isProvenCheapest: raised.isProven,
  };
}

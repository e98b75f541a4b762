import Big from 'big.js';
import { addDays, dateOf, instantAt, timeOf, type BusinessDate } from '../calendar/business-date';
import { CUT_OFF, type TradingCalendar } from '../calendar/trading-calendar';
import { INSTANT_DAILY_CAP, settlementDateAt } from '../cash/cash.rules';
import { smaller, sum, toMoney, type Decimal } from '../number/decimal';
import type { WithdrawalStep } from './cash-need.schema';

/** Money that is in the cash account from the morning of a day. */
export interface Inflow {
  date: BusinessDate;
  amount: Decimal;
}

/** What decides how soon money can leave. */
export interface Timing {
  calendar: TradingCalendar;
  now: Date;
  /** `now`, or the end of a hold on withdrawals. */
  opensAt: Date;
  instantRemaining: Decimal;
  deadline: BusinessDate;
}

export const totalOf = (parts: readonly { amount: Decimal }[]): Big =>
  sum(parts.map((part) => part.amount));

const arrivedBy = (inflows: readonly Inflow[], day: BusinessDate): Big =>
  totalOf(inflows.filter(({ date }) => date <= day));

const capOn = ({ now, instantRemaining }: Timing, day: BusinessDate): Decimal =>
  day === dateOf(now) ? instantRemaining : INSTANT_DAILY_CAP;

/** The last day from which a normal withdrawal is in time. Later money must fit the instant cap. */
export function lastNormalDay({ calendar, opensAt, deadline }: Timing): BusinessDate | null {
  const day = calendar.addTradingDays(calendar.onOrBefore(deadline), -1);
  return calendar.tradeDateAt(opensAt) <= day ? day : null;
}

function withdrawalOn(timing: Timing, date: BusinessDate, amount: Big): WithdrawalStep {
  const { calendar, now, opensAt } = timing;
  const isFirstDay = date === dateOf(opensAt);
  const at = isFirstDay ? opensAt : instantAt(date, '00:00');
  const isInstant = amount.lte(capOn(timing, date));
  return {
    kind: 'withdraw',
    speed: isInstant ? 'instant' : 'normal',
    amount: toMoney(amount),
    date,
    after: isFirstDay && opensAt > now ? timeOf(opensAt) : null,
    before: !isInstant && calendar.tradeDateAt(at) === date ? CUT_OFF : null,
    isDue: at <= now,
    arrivalDate: isInstant ? date : settlementDateAt(calendar, at),
  };
}

/** One withdrawal for all that is there by `lastDay`, as soon as it is. */
function bulkWithdrawal(
  timing: Timing,
  inflows: readonly Inflow[],
  wanted: Big,
  lastDay: BusinessDate,
): WithdrawalStep[] {
  const amount = smaller(wanted, arrivedBy(inflows, lastDay));
  let day = dateOf(timing.opensAt);
  while (arrivedBy(inflows, day).lt(amount)) day = addDays(day, 1);
  return amount.gt(0) ? [withdrawalOn(timing, day, amount)] : [];
}

/** Takes as much of `wanted` to the bank as can be there by the deadline. */
export function planWithdrawals(
  timing: Timing,
  inflows: readonly Inflow[],
  wanted: Big,
): WithdrawalStep[] {
  const lastDay = lastNormalDay(timing);
  const steps = lastDay ? bulkWithdrawal(timing, inflows, wanted, lastDay) : [];
  const firstDay = lastDay ? addDays(lastDay, 1) : dateOf(timing.opensAt);
  for (let day = firstDay; day <= timing.deadline; day = addDays(day, 1)) {
    const waiting = smaller(wanted, arrivedBy(inflows, day)).minus(totalOf(steps));
    const amount = smaller(waiting, capOn(timing, day));
    if (amount.gt(0)) steps.push(withdrawalOn(timing, day, amount));
  }
  return steps;
}

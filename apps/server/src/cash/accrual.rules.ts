import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { cutOffOf, type TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { CashYield } from '@hecang/domain/cash/cash-yield.schema';
import { accrueIncome } from '@hecang/domain/cash/income.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { Entry } from '../ledger/ledger.rules';
import {
  applyEntry,
  earningOn,
  poolOn,
  type EarningDay,
  type Pool,
  type PostedEntry,
} from './earning.rules';

export interface CashAccrual extends Pool {
  userId: string;
  accruedThrough: BusinessDate;
  carry: Decimal;
  lastIncome: Decimal;
  totalIncome: Decimal;
}

export interface IncomeDay extends EarningDay {
  /** Missing until the fund publishes it. */
  incomePer10k?: Decimal;
}

/** The days after `accruedThrough` and before `runDate`. */
export function incomeDays(
  calendar: TradingCalendar,
  yields: readonly Pick<CashYield, 'date' | 'incomePer10k'>[],
  accruedThrough: BusinessDate,
  runDate: BusinessDate,
): IncomeDay[] {
  const published = new Map(yields.map((day) => [day.date, day.incomePer10k]));
  const days: IncomeDay[] = [];
  for (let date = addDays(accruedThrough, 1); date < runDate; date = addDays(date, 1)) {
    const lastSettledTradeDate = calendar.addTradingDays(calendar.onOrBefore(date), -1);
    const arrivedBefore = cutOffOf(lastSettledTradeDate).toISOString();
    days.push({ date, arrivedBefore, incomePer10k: published.get(date) });
  }
  return days;
}

/** Nothing while money is earning and the day's income is unpublished. */
function accrueDay(accrual: CashAccrual, day: IncomeDay): CashAccrual | undefined {
  const pool = poolOn(accrual, day);
  const earning = earningOn(pool, day);
  if (day.incomePer10k === undefined && earning.gt(0)) return undefined;
  const { income, carry } = accrueIncome(earning, day.incomePer10k ?? 0, accrual.carry);
  const credited = Big(income);
  return {
    userId: accrual.userId,
    accruedThrough: day.date,
    earning: credited.plus(pool.earning).toFixed(2),
    tranches: pool.tranches,
    carry,
    lastIncome: income,
    totalIncome: credited.plus(accrual.totalIncome).toFixed(2),
  };
}

const incomeEntry = ({ userId, accruedThrough: date, lastIncome }: CashAccrual): Entry => ({
  userId,
  kind: 'cashIncome',
  reference: `${date}:${userId}`,
  amount: lastIncome,
  valueDate: date,
});

/** Takes in an investor's new entries, then accrues day by day. Later days wait for a missing one. */
export function catchUp(
  stored: CashAccrual,
  unread: readonly PostedEntry[],
  days: readonly IncomeDay[],
): { accrual: CashAccrual; entries: Entry[] } {
  let accrual =
    unread.length > 0 ? { ...stored, ...unread.reduce<Pool>(applyEntry, stored) } : stored;
  const entries: Entry[] = [];
  for (const day of days.filter(({ date }) => date > stored.accruedThrough)) {
    const next = accrueDay(accrual, day);
    if (!next) break;
    accrual = next;
    entries.push(incomeEntry(accrual));
  }
  return { accrual, entries };
}

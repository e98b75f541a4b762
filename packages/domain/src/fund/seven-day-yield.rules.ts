import Big from 'big.js';
import { daysBetween, type BusinessDate } from '../calendar/business-date';
import type { Decimal } from '../number/decimal';

export const YIELD_DAYS = 7;

/**
 * Annualises the last seven daily incomes per 10,000, given oldest first. It is a fraction with
 * the precision that funds publish (`0.05425`), and unknown with fewer than seven.
 */
export function sevenDayYield(incomesPer10k: readonly Decimal[]): Decimal | null {
  if (incomesPer10k.length < YIELD_DAYS) return null;
  const growth = incomesPer10k
    .slice(-YIELD_DAYS)
    .reduce((product, income) => product * (1 + Number(income) / 1e4), 1);
  return Big(growth ** (365 / YIELD_DAYS) - 1)
    .round(5)
    .toFixed(5);
}

/** The yield on `date` from the days up to it, oldest first. A gap in that week makes it unknown. */
export function yieldOfWeek(
  date: BusinessDate,
  days: readonly { date: BusinessDate; incomePer10k: Decimal }[],
): Decimal | null {
  const week = days.filter((day) => daysBetween(day.date, date) < YIELD_DAYS);
  return sevenDayYield(week.map((day) => day.incomePer10k));
}

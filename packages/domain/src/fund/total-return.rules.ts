import Big from 'big.js';
import { daysBetween, type BusinessDate } from '../calendar/business-date';
import type { Decimal } from '../number/decimal';
import type { Distribution } from './fund-history.schema';
import type { FundType } from './fund-terms.schema';
import { periodStart, type ReturnPeriod } from './period.rules';

/** A value older than this does not stand for a date. */
export const MAX_GAP_DAYS = 15;

/** Series run oldest first. They are statistics and price nothing, so they hold doubles. */
export interface Point {
  date: BusinessDate;
  value: number;
}

/** Eight places leave the rounding to whoever shows it. */
export const roundedFraction = (value: number): number => Math.round(value * 1e8) / 1e8;

/** A statistic as it goes on the wire. */
export function toFraction(value: number): Decimal {
  const text = String(roundedFraction(value));
  // A chart has hundreds, so big.js gets only the few that come with an exponent.
  return /[a-z]/.test(text) ? Big(text).toFixed() : text;
}

/** What 1 grows to with dividends reinvested. A distribution counts at the first NAV since it. */
function totalReturnSeries(
  navs: readonly Point[],
  distributions: readonly Distribution[],
): Point[] {
  const due = distributions.filter(({ date }) => navs[0] && date > navs[0].date);
  let units = 1 / (navs[0]?.value ?? 1);
  return navs.map(({ date, value: nav }) => {
    for (; due[0] && due[0].date <= date; due.shift()) {
      units *= Number(due[0].splitRatio) + Number(due[0].cashPerUnit) / nav;
    }
    return { date, value: units * nav };
  });
}

function compoundedIncomes(incomes: readonly Point[]): Point[] {
  let value = 1;
  return incomes.map((income) => ({ date: income.date, value: (value *= 1 + income.value / 1e4) }));
}

/** The total-return series of any fund, from its NAVs or a money fund's incomes per 10,000. */
export const growthSeries = (
  type: FundType,
  published: readonly Point[],
  distributions: readonly Distribution[],
): Point[] =>
  type === 'money' ? compoundedIncomes(published) : totalReturnSeries(published, distributions);

/** The position of the last point on or before a date, or -1. */
export function positionAt(series: readonly { date: BusinessDate }[], date: BusinessDate): number {
  let [low, high] = [0, series.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((series[middle]?.date ?? date) <= date) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The points of a period that ends with the series. None when its start is unknown. */
export function pointsOfPeriod(series: readonly Point[], period: ReturnPeriod): Point[] {
  const end = series.at(-1);
  if (!end) return [];
  const start = periodStart(period, end.date);
  const position = positionAt(series, start);
  const base = series[position];
  return base && daysBetween(base.date, start) <= MAX_GAP_DAYS ? series.slice(position) : [];
}

export function returnOver(points: readonly Point[]): number | null {
  const [first, last] = [points[0], points.at(-1)];
  return first && last && first !== last ? last.value / first.value - 1 : null;
}

/** The deepest fall from an earlier peak, as a positive fraction. */
export function maxDrawdown(points: readonly Point[]): number {
  let [peak, deepest] = [0, 0];
  for (const { value } of points) {
    peak = Math.max(peak, value);
    deepest = Math.max(deepest, 1 - value / peak);
  }
  return deepest;
}

/** Takes a year of points, so their count annualises it, whether they are daily or weekly. */
export function yearlyVolatility(points: readonly Point[]): number {
  const steps = points.slice(1).map(({ value }, index) => value / (points[index]?.value ?? value));
  const mean = steps.reduce((total, step) => total + step, 0) / steps.length;
  const squares = steps.reduce((total, step) => total + (step - mean) ** 2, 0);
  return Math.sqrt((squares / Math.max(steps.length - 1, 1)) * steps.length);
}

import { type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution, FundDay } from '@hecang/domain/fund/fund-history.schema';
import { MONEY_FUND_NAV } from '@hecang/domain/fund/fund-terms.rules';
import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { YIELD_DAYS, yieldOfWeek } from '@hecang/domain/fund/seven-day-yield.rules';
import {
  growthSeries,
  positionAt,
  toFraction,
  type Point,
} from '@hecang/domain/fund/total-return.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { PublishedDay } from './history.queries';

/** `value` is the day's place in the total-return series. */
export type DescribedDay = FundDay & Point;

/** How far before a period its base is looked for. A private fund may publish once a month. */
export const BASE_REACH_DAYS = 35;

/** From the day that a period's return is measured against, or the first day of a younger series. */
export function chartedPart<Day extends Point>(series: readonly Day[], period: ChartPeriod): Day[] {
  const last = series.at(-1);
  return last ? series.slice(Math.max(positionAt(series, periodStart(period, last.date)), 0)) : [];
}

export const changeSince = (base: Point | undefined, point: Point | undefined): Decimal | null =>
  base && point ? toFraction(point.value / base.value - 1) : null;

/** Reads a series' return from `start` to any date. Over a day that it skips, it stands still. */
export function returnsSince(
  series: readonly Point[],
  start: BusinessDate,
): (date: BusinessDate) => Decimal | null {
  const base = series[positionAt(series, start)];
  return (date) => changeSince(base, series[positionAt(series, date)]);
}

function yieldOn(day: PublishedDay, latestDays: readonly PublishedDay[]): Decimal | null {
  const week = latestDays.map(({ date, value }) => ({ date, incomePer10k: value }));
  return day.statedYield ?? yieldOfWeek(day.date, week);
}

/** Takes consecutive days, oldest first. The earliest lack what needs the days before them. */
export function describeDays(
  type: FundType,
  days: readonly PublishedDay[],
  distributions: readonly Distribution[],
): DescribedDay[] {
  const isMoney = type === 'money';
  const values = days.map(({ date, value }) => ({ date, value: Number(value) }));
  const series = growthSeries(type, values, distributions);
  return days.map((day, index) => ({
    date: day.date,
    value: series[index]?.value ?? 1,
    nav: isMoney ? MONEY_FUND_NAV : day.value,
    accumulatedNav: day.accumulatedNav,
    dayChange: isMoney ? null : changeSince(series[index - 1], series[index]),
    incomePer10k: isMoney ? day.value : null,
    sevenDayYield: isMoney
      ? yieldOn(day, days.slice(Math.max(index + 1 - YIELD_DAYS, 0), index + 1))
      : null,
    distribution: distributions.find(({ date }) => date === day.date) ?? null,
  }));
}

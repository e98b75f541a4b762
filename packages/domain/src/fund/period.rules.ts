import { addDays, addMonths, type BusinessDate } from '../calendar/business-date';

export const RETURN_PERIODS = [
  'week',
  'month',
  'quarter',
  'halfYear',
  'year',
  'twoYear',
  'threeYear',
  'ytd',
] as const;
export type ReturnPeriod = (typeof RETURN_PERIODS)[number];
export type ByPeriod<Value> = Record<ReturnPeriod, Value>;

export const CHART_PERIODS = [...RETURN_PERIODS, 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const MONTHS = { month: 1, quarter: 3, halfYear: 6, year: 12, twoYear: 24, threeYear: 36 };
export const BEFORE_ANY_FUND = '1990-01-01';

/** A period is measured from the last value on or before this date. */
export function periodStart(period: ChartPeriod, end: BusinessDate): BusinessDate {
  if (period === 'all') return BEFORE_ANY_FUND;
  if (period === 'week') return addDays(end, -7);
  if (period === 'ytd') return `${Number(end.slice(0, 4)) - 1}-12-31`;
  return addMonths(end, -MONTHS[period]);
}

export function byPeriod<Value>(
  valueOf: (period: ReturnPeriod, index: number) => Value,
): ByPeriod<Value> {
  const values = {} as ByPeriod<Value>;
  RETURN_PERIODS.forEach((period, index) => (values[period] = valueOf(period, index)));
  return values;
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import type { ReturnComparison } from '@hecang/domain/insight/real-return.schema';
import type { SpanUnit } from '@hecang/domain/insight/span.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatProfit, toneOfChange } from '../format/figures';

const TEN_THOUSAND = 10_000;

/** `8`, `3月` or `2026年` */
export function cellName(date: BusinessDate, unit: SpanUnit): string {
  if (unit === 'daily') return String(Number(date.slice(8)));
  if (unit === 'monthly') return t('profit:month', { month: Number(date.slice(5, 7)) });
  return t('profit:year', { year: date.slice(0, 4) });
}

/** `3月8日`, `2026年3月` or `2026年`. With no unit, it names all time. */
export function periodName(date: BusinessDate, unit: SpanUnit | null): string {
  if (unit === null) return t('profit:allTime');
  if (unit === 'daily') return monthDay(date);
  return cellName(date, 'yearly') + (unit === 'monthly' ? cellName(date, unit) : '');
}

/** `12.5万`, for an axis. */
export const roundAmount = (yuan: number): string =>
  Math.abs(yuan) < TEN_THOUSAND
    ? String(yuan)
    : t('profit:tenThousands', { figure: Big(yuan).div(TEN_THOUSAND).toFixed() });

/** `+1.79`, `+312` or `+1.2万`, to fit a day's cell. The whole figure is one tap away. */
export function shortProfit(profit: Decimal): string {
  const size = Big(profit).abs();
  if (size.lt(10)) return formatProfit(profit);
  const rounded = Big(profit).round(size.lt(TEN_THOUSAND) ? 0 : -3);
  return (rounded.gt(0) ? '+' : '') + roundAmount(rounded.toNumber());
}

const inPoints = (fraction: Decimal): Big => Big(fraction).times(100).round(2);

/** One of the two parts takes up the rounding, so that they add up to the gap as it is shown. */
export function explainGap({ investor, funds, timing, fees }: ReturnComparison): string {
  const gap = inPoints(investor).minus(inPoints(funds));
  const byTiming = inPoints(fees).eq(0) ? gap : inPoints(timing);
  const byFees = byTiming.minus(gap);
  const way = toneOfChange(formatProfit(byTiming.toFixed()));
  return (
    t(`profit:real.timing.${way}`, { points: byTiming.abs().toFixed(2) }) +
    (byFees.gt(0) ? t('profit:real.fees', { points: byFees.toFixed(2) }) : '')
  );
}

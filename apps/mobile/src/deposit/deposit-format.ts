import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatPercent } from '../format/figures';

/** `2.60%–3.20%`, or one rate when they are all the same. */
export function formatRates(terms: readonly { rate: Decimal }[]): string {
  const rates = terms.map(({ rate }) => rate).sort((a, b) => Big(a).cmp(b));
  return [...new Set([formatPercent(rates[0]), formatPercent(rates.at(-1))])].join('–');
}

/** `7–13 天`, or `60 天`. */
export const formatDays = (from: number, to = from): string =>
  from === to ? t('deposit:days', { days: from }) : t('deposit:dayRange', { from, to });

/** A term can end years away, so a date outside this year states its year. */
export function formatTermDay(date: BusinessDate, today: BusinessDate): string {
  const [year, day] = [date.slice(0, 4), dayText(date, today)];
  return today.startsWith(year) ? day : t('deposit:dayOfYear', { year, day });
}

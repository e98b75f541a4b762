import { addDays, dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText, monthDay } from '@hecang/domain/calendar/date-text';
import { t } from 'i18next';

/** `今天`, `昨天`, `1月4日`, or `2025-12-30` in another year. */
export function formatPastDay(date: BusinessDate, today: BusinessDate): string {
  if (date === today) return t('today');
  if (date === addDays(today, -1)) return t('yesterday');
  return date.slice(0, 4) === today.slice(0, 4) ? monthDay(date) : date;
}

/** `今天 10:24`, in Shanghai's time wherever the device is. */
export const formatMoment = (instant: Date | string, today: BusinessDate): string =>
  `${formatPastDay(dateOf(instant), today)} ${timeOf(instant)}`;

/** For a day that may be years away: outside this year it states its year. */
export function formatFarDay(date: BusinessDate, today: BusinessDate): string {
  const [year, day] = [date.slice(0, 4), dayText(date, today)];
  return today.startsWith(year) ? day : t('dayOfYear', { year, day });
}

/** `2026-03-02 10:24`, for a record. */
export const formatTimestamp = (instant: string): string => `${dateOf(instant)} ${timeOf(instant)}`;

import { addDays, dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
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

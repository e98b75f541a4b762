import { weekdayOf, type BusinessDate } from './business-date';

/** `1月11日` */
export const monthDay = (date: BusinessDate): string =>
  `${Number(date.slice(5, 7))}月${Number(date.slice(8))}日`;

/** `周一` for 1 */
export const weekdayName = (weekday: number): string => `周${'一二三四五六日'.charAt(weekday - 1)}`;

/** `1月11日（周一）`, or `1月8日（今天）` when it is `today`. */
export const dayText = (date: BusinessDate, today?: BusinessDate): string =>
  `${monthDay(date)}（${date === today ? '今天' : weekdayName(weekdayOf(date))}）`;

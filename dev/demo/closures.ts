import { addDays, weekdayOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Closure } from '@hecang/domain/calendar/calendar.schema';

const lunar = new Intl.DateTimeFormat('en-u-ca-chinese', {
  month: 'numeric',
  day: 'numeric',
  timeZone: 'UTC',
});

export const datesFrom = (first: BusinessDate, count: number): BusinessDate[] =>
  Array.from({ length: count }, (_item, index) => addDays(first, index));

/** A likely closure table for a year that the exchange has not published. */
export function inventClosures(year: number): Closure[] {
  const days = datesFrom(`${year}-01-01`, 365);
  const onLunar = (monthAndDay: string): BusinessDate[] =>
    days.filter((date) => lunar.format(new Date(date)) === monthAndDay);
  const holidays = {
    元旦: [`${year}-01-01`],
    春节: onLunar('1/1').flatMap((newYear) => datesFrom(addDays(newYear, -1), 8)),
    清明节: [`${year}-04-05`],
    劳动节: datesFrom(`${year}-05-01`, 5),
    端午节: onLunar('5/5'),
    中秋节: onLunar('8/15'),
    国庆节: datesFrom(`${year}-10-01`, 7),
  };
  return Object.entries(holidays)
    .flatMap(([name, dates]) => dates.map((date) => ({ date, name })))
    .filter(({ date }) => weekdayOf(date) <= 5);
}

/** What keeps a calendar that ends on `lastKnown` at least half a year ahead of `today`. */
export function closuresAhead(lastKnown: BusinessDate, today: BusinessDate): Closure[] {
  const closures: Closure[] = [];
  for (let year = parseInt(lastKnown) + 1; year <= parseInt(addDays(today, 183)); year++) {
    closures.push(...inventClosures(year));
  }
  return closures;
}

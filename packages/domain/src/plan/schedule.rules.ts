import { addDays, addMonths, weekdayOf, type BusinessDate } from '../calendar/business-date';
import { unlessUnpublished, type TradingCalendar } from '../calendar/trading-calendar';

export const FREQUENCIES = ['weekly', 'monthly', 'daily'] as const;
type Frequency = (typeof FREQUENCIES)[number];

/** Friday, and the last day that every month has. */
export const LAST_DAYS = { weekly: 5, monthly: 28 };

export interface Schedule {
  frequency: Frequency;
  /** Of the week, where Monday is 1, or of the month. A daily schedule ignores it. */
  day: number;
}

export const hasValidDay = ({ frequency, day }: Schedule): boolean =>
  frequency === 'daily' || (day >= 1 && day <= LAST_DAYS[frequency]);

/** The schedule's first date after another. It takes no notice of holidays, so it never drifts. */
export function scheduledAfter({ frequency, day }: Schedule, date: BusinessDate): BusinessDate {
  if (frequency === 'daily') return addDays(date, 1);
  if (frequency === 'weekly') return addDays(date, (day - weekdayOf(date) + 7) % 7 || 7);
  const thisMonth = date.slice(0, 8) + String(day).padStart(2, '0');
  return thisMonth > date ? thisMonth : addMonths(thisMonth, 1);
}

/** A closed day rolls forward. A date whose year has no calendar yet stands until it has. */
export const rolledForward = (calendar: TradingCalendar, date: BusinessDate): BusinessDate =>
  unlessUnpublished(() => calendar.onOrAfter(date)) ?? date;

export const isSameSchedule = (a: Schedule, b: Schedule): boolean =>
  a.frequency === b.frequency && (a.frequency === 'daily' || a.day === b.day);

/** A run still ahead is kept, and with it any skip. Those that were missed are not made up. */
export const dueAfterPause = (
  calendar: TradingCalendar,
  plan: Schedule & { dueOn: BusinessDate },
  resumedOn: BusinessDate,
): BusinessDate =>
  rolledForward(calendar, plan.dueOn) > resumedOn ? plan.dueOn : scheduledAfter(plan, resumedOn);

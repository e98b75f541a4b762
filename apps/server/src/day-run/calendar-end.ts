import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Logger } from '@nestjs/common';
import type { Calendar } from '../calendar/calendar';

const WARNING_DAYS = 60;

/** The calendar's last day, once it is near enough that staff must import the next year. */
export function nearCalendarEnd(calendar: Calendar): BusinessDate | null {
  const end = calendar.trading.lastKnownDate;
  return daysBetween(calendar.today(), end) <= WARNING_DAYS ? end : null;
}

export async function warnOfCalendarEnd(calendar: Calendar): Promise<void> {
  const end = nearCalendarEnd(calendar);
  if (end) Logger.warn(`The calendar ends on ${end}. Import next year's closures.`, 'Calendar');
}

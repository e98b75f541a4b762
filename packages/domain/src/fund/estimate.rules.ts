import { dateOf, instantAt } from '../calendar/business-date';
import { cutOffOf, type TradingCalendar } from '../calendar/trading-calendar';

const MARKET_OPENS = '09:30';

/** Estimates are shown from 09:30 to 15:00 on trading days. */
export function showsEstimates(calendar: TradingCalendar, now: Date): boolean {
  const today = dateOf(now);
  const inHours = now >= instantAt(today, MARKET_OPENS) && now <= cutOffOf(today);
  return inHours && today <= calendar.lastKnownDate && calendar.isTradingDay(today);
}

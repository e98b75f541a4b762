import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import {
  BeyondCalendarError,
  type TradingCalendar,
} from '@hecang/domain/calendar/trading-calendar';
import {
  orderDates,
  type OrderDates,
  type OrderRoute,
} from '@hecang/domain/order/order-dates.rules';
import { useNow, useToday } from '../core/time/business-time';
import { UNKNOWN } from '../format/figures';

/** A date past the published calendar shows as unknown, and the server refuses its order. */
function unlessUnpublished<Value>(date: () => Value): Value | undefined {
  try {
    return date();
  } catch (error) {
    if (error instanceof BeyondCalendarError) return undefined;
    throw error;
  }
}

export type DatesOf = (route: OrderRoute, tradeDate?: BusinessDate) => OrderDates | undefined;

/** Dates an order, by default one placed now. The screen follows the cut-off while it is open. */
export function useOrderDates(calendar: TradingCalendar): DatesOf {
  const now = useNow();
  return (route, tradeDate) =>
    unlessUnpublished(() => orderDates(calendar, tradeDate ?? calendar.tradeDateAt(now), route));
}

export function useDayText(): (date: BusinessDate | undefined) => string {
  const today = useToday();
  return (date) => (date ? dayText(date, today) : UNKNOWN);
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { unlessUnpublished, type TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import {
  orderDates,
  type OrderDates,
  type OrderRoute,
} from '@hecang/domain/order/order-dates.rules';
import { useNow } from './business-time';

export type DatesOf = (route: OrderRoute, tradeDate?: BusinessDate) => OrderDates | undefined;

/** Dates an order, by default one placed now. The screen follows the cut-off while it is open. */
export function useOrderDates(calendar: TradingCalendar): DatesOf {
  const now = useNow();
  return (route, tradeDate) =>
    unlessUnpublished(() => orderDates(calendar, tradeDate ?? calendar.tradeDateAt(now), route));
}

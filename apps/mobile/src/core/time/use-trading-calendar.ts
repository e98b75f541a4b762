import { useGetCalendar } from '@hecang/api-client/calendar';
import type { CalendarReply } from '@hecang/domain/calendar/calendar.schema';
import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { UseQueryResult } from '@tanstack/react-query';

const select = ({ closures }: CalendarReply): TradingCalendar => new TradingCalendar(closures);

/** The calendar that dates orders on the server, for showing those dates beforehand. */
export const useTradingCalendar = (): UseQueryResult<TradingCalendar, unknown> =>
  useGetCalendar({ query: { select, staleTime: Infinity } });

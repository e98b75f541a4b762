import { addDays } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import { unlessUnpublished } from '@hecang/domain/calendar/trading-calendar';
import { settlementDateAt } from '@hecang/domain/cash/cash.rules';
import { useNow, useToday } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { UNKNOWN } from '../format/figures';

interface Day {
  text: string;
  hasCome: boolean;
}

const UNKNOWN_DAY: Day = { text: UNKNOWN, hasCome: false };

/** T+1 of an instant, by default of now, and the day after it. */
export function useSettlementDay(at?: string | null): [Day, Day] {
  const [now, today] = [useNow(), useToday()];
  const calendar = useTradingCalendar().data;
  const dayOf = (date: string): Day => ({ text: dayText(date, today), hasCome: date <= today });
  // Top-ups and instant withdrawals must work while next year's calendar is awaited.
  const date = calendar && unlessUnpublished(() => settlementDateAt(calendar, at ?? now));
  return date ? [dayOf(date), dayOf(addDays(date, 1))] : [UNKNOWN_DAY, UNKNOWN_DAY];
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import {
  dueAfterPause,
  rolledForward,
  scheduledAfter,
  type Schedule,
} from '@hecang/domain/plan/schedule.rules';
import { useToday } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { UNKNOWN } from '../format/figures';
import { formatFarDay } from '../format/moments';

/** Each gives a day in words, by the rules that the server will apply. */
interface PlanDays {
  tradingDayFrom: (date: BusinessDate) => string;
  runAfter: (schedule: Schedule, date: BusinessDate) => string;
  /** On resuming now, or at the first close from a date. */
  runOnResuming: (plan: Plan, date?: BusinessDate) => string;
}

const unknown = (): string => UNKNOWN;

export function usePlanDays(): PlanDays {
  const today = useToday();
  const calendar = useTradingCalendar().data;
  if (!calendar) return { tradingDayFrom: unknown, runAfter: unknown, runOnResuming: unknown };
  const tradingDayFrom = (date: BusinessDate): string =>
    formatFarDay(rolledForward(calendar, date), today);
  return {
    tradingDayFrom,
    runAfter: (schedule, date) => tradingDayFrom(scheduledAfter(schedule, date)),
    runOnResuming: (plan, date) =>
      tradingDayFrom(dueAfterPause(calendar, plan, date ? rolledForward(calendar, date) : today)),
  };
}

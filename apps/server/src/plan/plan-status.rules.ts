import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { dueAfterPause } from '@hecang/domain/plan/schedule.rules';
import type { StoredPlan } from './stored-plan';

const NO_PAUSE = {
  resumeRule: { type: 'manual', value: null },
  pausedOn: null,
  thresholdAsOf: null,
} as const;

/** Until its investor resumes it. */
export const paused = (plan: StoredPlan, today: BusinessDate): StoredPlan => ({
  ...plan,
  ...NO_PAUSE,
  status: 'paused',
  pausedOn: today,
});

export const resumed = (
  calendar: TradingCalendar,
  plan: StoredPlan,
  today: BusinessDate,
): StoredPlan => ({
  ...plan,
  ...NO_PAUSE,
  status: 'active',
  failures: 0,
  dueOn: dueAfterPause(calendar, plan, today),
});

export const ended = (plan: StoredPlan): StoredPlan => ({ ...plan, ...NO_PAUSE, status: 'ended' });

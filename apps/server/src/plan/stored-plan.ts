import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import { rolledForward } from '@hecang/domain/plan/schedule.rules';
import type { NewNotice } from '../notification/notice.queries';

export interface StoredPlan extends Omit<Plan, 'nextRun'> {
  riskConfirmed: boolean;
  pausedOn: BusinessDate | null;
  /** A NAV threshold already allows for every split up to this day. */
  thresholdAsOf: BusinessDate | null;
}

export interface NewRun {
  date: BusinessDate;
  outcome: 'placed' | 'failed' | 'skipped';
  orderId?: string;
  reason?: string;
}

export type NoticeWords = Pick<NewNotice, 'title' | 'body'>;

/** A plan's next state, with the run that led to it and what its investor is told. */
export interface PlanChange {
  plan: StoredPlan;
  run?: NewRun;
  notices?: NoticeWords[];
}

export const noticeAbout = ({ id, userId }: StoredPlan, words: NoticeWords): NewNotice => ({
  ...words,
  userId,
  topic: 'plan',
  link: `/plans/${id}`,
});

export const withNextRun = (calendar: TradingCalendar, plan: StoredPlan): Plan => ({
  ...plan,
  nextRun: plan.status === 'active' ? rolledForward(calendar, plan.dueOn) : null,
});

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText, monthDay } from '@hecang/domain/calendar/date-text';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import { toNav } from '@hecang/domain/number/decimal';
import { rolledForward } from '@hecang/domain/plan/schedule.rules';
import Big from 'big.js';
import type { PlanFund } from './find-plan-funds';
import { resumed } from './plan-status.rules';
import type { PlanChange, StoredPlan } from './stored-plan';

export interface Close {
  date: BusinessDate;
  /** Later than `date` when the close is repeated or caught up. */
  today: BusinessDate;
  calendar: TradingCalendar;
}

function followSplit(change: PlanChange, { date, splitRatio }: Distribution): PlanChange {
  const { plan, notices = [] } = change;
  const { resumeRule, thresholdAsOf } = plan;
  if (!thresholdAsOf || !resumeRule.value || date <= thresholdAsOf) return change;
  const value = toNav(Big(resumeRule.value).div(splitRatio));
  const body = `${plan.fundName} ${monthDay(date)}按 1:${splitRatio} 折算，恢复条件由净值低于 ${resumeRule.value} 调整为低于 ${value}`;
  return {
    plan: { ...plan, resumeRule: { ...resumeRule, value }, thresholdAsOf: date },
    notices: [...notices, { title: '定投恢复条件已随折算调整', body }],
  };
}

function reasonToResume(plan: StoredPlan, fund: PlanFund, date: BusinessDate): string | null {
  const { type, value } = plan.resumeRule;
  const { nav, navDate } = fund;
  if (!value || !plan.pausedOn) return null;
  if (type === 'date') return value <= date ? '已到您设定的恢复日期' : null;
  if (!nav || !navDate || navDate < plan.pausedOn) return null;
  return Big(nav).lt(value) ? `${monthDay(navDate)}净值 ${nav}，低于您设定的 ${value}` : null;
}

/** What a close does to a paused plan, if anything. */
export function checkResumeRule(
  waiting: StoredPlan,
  fund: PlanFund,
  { date, today, calendar }: Close,
): PlanChange | null {
  const scaled = fund.splits.reduce(followSplit, { plan: waiting });
  const reason = reasonToResume(scaled.plan, fund, date);
  if (reason === null) return scaled.plan === waiting ? null : scaled;
  const plan = resumed(calendar, scaled.plan, today);
  const body = `${plan.fundName}：${reason}。下次扣款 ${dayText(rolledForward(calendar, plan.dueOn))}`;
  return { plan, notices: [...(scaled.notices ?? []), { title: '定投已恢复', body }] };
}

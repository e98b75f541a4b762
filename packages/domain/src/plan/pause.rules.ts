import { addDays, addMonths, type BusinessDate } from '../calendar/business-date';
import type { FundTerms } from '../fund/fund-terms.schema';

/** This many runs in a row with too little money pause a plan. */
export const FAILURES_TO_PAUSE = 3;

const LONGEST_PAUSE_YEARS = 3;

export const resumeDateRange = (today: BusinessDate): Record<'min' | 'max', BusinessDate> => ({
  min: addDays(today, 1),
  max: addMonths(today, 12 * LONGEST_PAUSE_YEARS),
});

export function resumeDateFault(date: BusinessDate, today: BusinessDate): string | null {
  const { min, max } = resumeDateRange(today);
  return date < min || date > max ? `恢复日期须在明天起的 ${LONGEST_PAUSE_YEARS} 年内` : null;
}

export const reasonNoThreshold = (fund: Pick<FundTerms, 'type'>): string | null =>
  fund.type === 'money' ? '货币基金净值固定，不能按净值恢复' : null;

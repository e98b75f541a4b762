import { addDays, type BusinessDate } from '../calendar/business-date';

export const MAX_DAYS_AHEAD = 180;

export function needDateFault(date: BusinessDate, today: BusinessDate): string | null {
  if (date < today) return '用钱日期不能早于今天';
  return date > addDays(today, MAX_DAYS_AHEAD) ? `最多可规划 ${MAX_DAYS_AHEAD} 天内的用钱` : null;
}

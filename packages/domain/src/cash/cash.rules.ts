import Big from 'big.js';
import type { BusinessDate } from '../calendar/business-date';
import type { TradingCalendar } from '../calendar/trading-calendar';
import { yuan, type Decimal } from '../number/decimal';

export const INSTANT_DAILY_CAP = '10000.00';

/** T+1: when money that arrives now starts to earn, and when a normal withdrawal is paid. */
export const settlementDateAt = (calendar: TradingCalendar, at: Date | string): BusinessDate =>
  calendar.addTradingDays(calendar.tradeDateAt(at), 1);

/** Why an amount cannot be withdrawn at once, or `null` when it can. */
export function instantCapFault(amount: Decimal, remaining: Decimal): string | null {
  if (Big(amount).lte(remaining)) return null;
  return `快速取现每日限额 ${yuan(INSTANT_DAILY_CAP)}，今日还可取 ${yuan(remaining)}，请改用普通取现`;
}

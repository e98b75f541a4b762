import { dateOf, timeOf } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { Refusal } from '../platform/http/refusal';
import type { Attempts } from './trade-password.queries';

const MAX_FAILURES = 5;
const LOCK_MS = 3 * 3_600_000;

export const NO_FAILURES: Attempts = { failures: 0, lockedUntil: null };

export function afterFailure({ failures }: Attempts, now: Date): Attempts {
  if (failures + 1 < MAX_FAILURES) return { failures: failures + 1, lockedUntil: null };
  return { failures: 0, lockedUntil: new Date(now.getTime() + LOCK_MS).toISOString() };
}

export const lockReason = (until: string): string =>
  `交易密码已连续输错 ${MAX_FAILURES} 次，交易锁定至 ${monthDay(dateOf(until))} ${timeOf(until)}`;

export function requireUnlocked({ lockedUntil: until }: Attempts, now: Date): void {
  if (until && now < new Date(until)) {
    throw new Refusal('TRADING_LOCKED', lockReason(until), 423);
  }
}

export const wrongPassword = ({ failures }: Attempts): Refusal =>
  new Refusal('TRADE_PASSWORD_WRONG', `交易密码不正确，还可尝试 ${MAX_FAILURES - failures} 次`);

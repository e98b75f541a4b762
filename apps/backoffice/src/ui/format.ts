import { isTimeout, problemOf } from '@hecang/api-client/problem';
import { dateOf, timeOf } from '@hecang/domain/calendar/business-date';
import { yuan, type Decimal } from '@hecang/domain/number/decimal';

export const UNKNOWN = '--';

/** `2026-03-02 10:00` in Shanghai, wherever the browser is. */
export const timeText = (instant?: string | null): string =>
  instant ? `${dateOf(instant)} ${timeOf(instant)}` : UNKNOWN;

export const moneyText = (amount?: Decimal | null): string => (amount ? yuan(amount) : UNKNOWN);

export const orUnknown = (text?: string | null): string => text || UNKNOWN;

export function failureText(error: unknown): string {
  if (isTimeout(error)) return '请求超时，请确认结果后再试';
  return problemOf(error)?.detail ?? '无法连接服务器，请检查网络后重试';
}

import type { FundTerms } from '../fund/fund-terms.schema';
import { larger, toMoney, type Decimal } from '../number/decimal';
import { minimumFault } from '../order/purchase.rules';
import type { Subscription, SubscriptionStatus } from './subscription.schema';

const PRIVATE_MINIMUM = '1000000';
const HOUR_MS = 3_600_000;
const COOLING_OFF_MS = 24 * HOUR_MS;
const LAPSE_MS = 7 * 24 * HOUR_MS;

export const SUBSCRIPTION_STATUS_NAMES: Record<SubscriptionStatus, string> = {
  cooling: '冷静期中',
  awaitingCall: '等待回访',
  ordered: '已下单',
  withdrawn: '已撤回',
  declined: '已放弃',
  lapsed: '已失效',
  failed: '下单失败',
};

type Minimum = Pick<FundTerms, 'type' | 'minAmount'>;

/** A private fund may ask for more than the legal minimum, and never for less. */
export const minimumOf = ({ type, minAmount }: Minimum): Decimal =>
  type === 'private' ? toMoney(larger(minAmount, PRIVATE_MINIMUM)) : minAmount;

export const subscriptionMinimumFault = (fund: Minimum, amount: Decimal): string | null =>
  minimumFault({ minAmount: minimumOf(fund) }, amount);

export type Deadlines = Pick<Subscription, 'coolingEndsAt' | 'lapsesAt'>;
type Progress = Deadlines & Pick<Subscription, 'status' | 'finishedAt'>;

export const deadlinesFrom = (requestedAt: Date): Deadlines => ({
  coolingEndsAt: new Date(requestedAt.getTime() + COOLING_OFF_MS).toISOString(),
  lapsesAt: new Date(requestedAt.getTime() + LAPSE_MS).toISOString(),
});

const isCooling = (request: Deadlines, now: Date): boolean => now < new Date(request.coolingEndsAt);

export function reasonNotWithdrawable(request: Progress, now: Date): string | null {
  if (request.finishedAt) return `该申请${SUBSCRIPTION_STATUS_NAMES[request.status]}，不能撤回`;
  return isCooling(request, now) ? null : '冷静期已结束，如不再认购，请在回访电话中告知';
}

/** It reads the deadlines, so it is right even while the sweep is behind. */
export function reasonNotCallable(request: Progress, now: Date): string | null {
  if (request.finishedAt) return `该申请${SUBSCRIPTION_STATUS_NAMES[request.status]}，无需回访`;
  if (isCooling(request, now)) return '冷静期内不得回访';
  return now < new Date(request.lapsesAt) ? null : '该申请已超过回访期限';
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { yuan } from '@hecang/domain/number/decimal';
import { FAILURES_TO_PAUSE } from '@hecang/domain/plan/pause.rules';
import { scheduledAfter } from '@hecang/domain/plan/schedule.rules';
import type { Transfer } from '../payment/transfer.queries';
import type { Refusal } from '../platform/http/refusal';
import { paused } from './plan-status.rules';
import type { PlanChange, StoredPlan } from './stored-plan';

function countShortfall(before: StoredPlan, today: BusinessDate): PlanChange {
  const plan = { ...before, failures: before.failures + 1 };
  if (plan.failures < FAILURES_TO_PAUSE) return { plan };
  const body = `${plan.fundName}连续 ${FAILURES_TO_PAUSE} 期余额不足。补足余额后，请在计划详情页恢复`;
  return { plan: paused(plan, today), notices: [{ title: '定投已自动暂停', body }] };
}

/** `result` is the id of the run's order, or why there is none. */
export function afterRun(
  due: StoredPlan,
  result: string | Refusal,
  { today, tradeDate: date }: Record<'today' | 'tradeDate', BusinessDate>,
): PlanChange {
  // Counting on from the trade date folds every run that was due by then into this one.
  const plan = { ...due, dueOn: scheduledAfter(due, date) };
  if (typeof result === 'string') {
    // A card has paid only once its bank says so.
    const failures = plan.source === 'cash' ? 0 : plan.failures;
    return { plan: { ...plan, failures }, run: { date, outcome: 'placed', orderId: result } };
  }
  const change = result.code === 'INSUFFICIENT_BALANCE' ? countShortfall(plan, today) : { plan };
  const body = `${plan.fundName}本期 ${yuan(plan.amount)} 未能买入：${result.message}`;
  return {
    plan: change.plan,
    run: { date, outcome: 'failed', reason: result.message },
    notices: [{ title: '定投失败', body }, ...(change.notices ?? [])],
  };
}

/** The order itself tells the investor of a declined debit. */
export function afterDebit(plan: StoredPlan, debit: Transfer, today: BusinessDate): PlanChange {
  if (debit.status === 'succeeded') return { plan: { ...plan, failures: 0 } };
  return debit.insufficientFunds ? countShortfall(plan, today) : { plan };
}

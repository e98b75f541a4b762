import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { PlanRun } from '@hecang/domain/plan/plan.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { NewRun } from './stored-plan';

export interface PaidRun {
  tradeDate: BusinessDate;
  confirmDate: BusinessDate;
  cost: Decimal;
  /** Null until the order is confirmed. */
  units: Decimal | null;
}

export async function insertRuns(
  tx: Transaction,
  runs: readonly (NewRun & { planId: string; amount: Decimal })[],
): Promise<void> {
  if (runs.length === 0) return;
  await tx.run(
    `INSERT INTO plan_runs (plan_id, date, amount, outcome, order_id, reason)
     SELECT * FROM unnest($1::bigint[], $2::date[], $3::numeric[], $4::text[], $5::bigint[], $6::text[])`,
    columnsOf(runs, ['planId', 'date', 'amount', 'outcome', 'orderId', 'reason']),
  );
}

export async function deleteSkipsAfter(
  tx: Transaction,
  planId: string,
  date: BusinessDate,
): Promise<void> {
  await tx.run("DELETE FROM plan_runs WHERE plan_id = $1 AND outcome = 'skipped' AND date > $2", [
    planId,
    date,
  ]);
}

export function listRuns(sql: Sql, planId: string, cursor = ABOVE_ALL_IDS): Promise<PlanRun[]> {
  return sql.rows(
    `SELECT run.id, date, run.amount, coalesce(status, outcome) AS status, order_id, units, nav,
       coalesce(orders.reason, run.reason) AS reason
     FROM plan_runs run LEFT JOIN orders ON orders.id = order_id
     WHERE plan_id = $1 AND run.id < $2 ORDER BY run.id DESC LIMIT $3`,
    [planId, cursor, PAGE_LIMIT],
  );
}

export function findPaidRuns(sql: Sql, planId: string): Promise<PaidRun[]> {
  return sql.rows(
    `SELECT trade_date, confirm_date, amount AS cost, units FROM orders
     WHERE kind = 'plan' AND parent_id = $1 AND status NOT IN ('failed', 'cancelled')
       AND bank_status IS DISTINCT FROM 'debiting'`,
    [planId],
  );
}

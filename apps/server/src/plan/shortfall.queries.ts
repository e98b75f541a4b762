import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql, Transaction } from '../platform/database/sql';

export async function listUncheckedInvestors(sql: Sql, runDay: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT user_id FROM plans
     WHERE status = 'active' AND source = 'cash' AND NOT cash_checked AND due_on <= $1`,
    [runDay],
  );
  return rows.map((row) => row.userId);
}

export async function markCashChecked(tx: Transaction, planIds: readonly string[]): Promise<void> {
  await tx.run('UPDATE plans SET cash_checked = true WHERE id = ANY($1)', [planIds]);
}

/** What deposits and sales should have paid into each cash account by a morning's plan runs. */
export async function findArrivingCash(
  sql: Sql,
  userIds: readonly string[],
  runDay: BusinessDate,
): Promise<Map<string, Decimal>> {
  const rows = await sql.rows<{ userId: string; amount: Decimal }>(
    `SELECT user_id, sum(amount) AS amount FROM (
       SELECT user_id, principal + interest AS amount FROM deposits
       WHERE user_id = ANY($1) AND status = 'active' AND maturity_date <= $2
       UNION ALL
       SELECT user_id, coalesce(estimated_amount, 0) FROM orders
       WHERE user_id = ANY($1) AND status = 'submitted' AND destination = 'cash' AND settle_date <= $2
     ) AS arriving GROUP BY user_id`,
    [userIds, runDay],
  );
  return new Map(rows.map(({ userId, amount }) => [userId, amount]));
}

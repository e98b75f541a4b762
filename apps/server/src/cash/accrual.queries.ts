import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import type { CashAccrual } from './accrual.rules';
import type { PostedEntry } from './earning.rules';

export async function listInvestorIds(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>('SELECT user_id FROM accounts ORDER BY user_id');
  return rows.map((row) => row.userId);
}

/** The accruals that have not reached `date`. A new account's starts on the day it was opened. */
export function listAccrualsBehind(
  sql: Sql,
  userIds: readonly string[],
  date: BusinessDate,
): Promise<CashAccrual[]> {
  return sql.rows(
    `SELECT * FROM (
       SELECT user_id, coalesce(earning, 0.00) AS earning, coalesce(tranches, '[]') AS tranches,
         coalesce(carry, 0) AS carry, coalesce(last_income, 0.00) AS last_income,
         coalesce(total_income, 0.00) AS total_income,
         coalesce(accrued_through, (
           SELECT (opened_at AT TIME ZONE 'Asia/Shanghai')::date - 1 FROM accounts
           WHERE accounts.user_id = investor.user_id
         )) AS accrued_through
       FROM unnest($1::bigint[]) AS investor (user_id) LEFT JOIN cash_accruals USING (user_id)
     ) AS accrual WHERE accrued_through < $2`,
    [userIds, date],
  );
}

/** By investor, oldest first. */
export async function findUnreadEntries(
  tx: Transaction,
  userIds: readonly string[],
): Promise<Map<string, PostedEntry[]>> {
  const entries = await tx.rows<PostedEntry & { userId: string }>(
    `SELECT investor.user_id, kind, reference, amount, value_date, posted_at
     FROM unnest($1::bigint[]) AS investor (user_id) LEFT JOIN cash_accruals USING (user_id),
       LATERAL (
         SELECT * FROM ledger_entries
         WHERE user_id = investor.user_id AND id > coalesce(last_entry_id, 0) ORDER BY id
       ) AS entry
     ORDER BY entry.id`,
    [userIds],
  );
  return groupBy(entries, (entry) => entry.userId);
}

/** The investors are locked, so any later entry of theirs gets an id above the ledger's last. */
export async function saveAccruals(
  tx: Transaction,
  accruals: readonly CashAccrual[],
): Promise<void> {
  await tx.run(
    `INSERT INTO cash_accruals
       (user_id, accrued_through, earning, carry, last_income, total_income, tranches, last_entry_id)
     SELECT *, (SELECT last_value - (NOT is_called)::int FROM ledger_entries_id_seq)
     FROM unnest($1::bigint[], $2::date[], $3::numeric[], $4::numeric[], $5::numeric[],
       $6::numeric[], $7::jsonb[])
     ON CONFLICT (user_id) DO UPDATE
     SET accrued_through = excluded.accrued_through, earning = excluded.earning,
       carry = excluded.carry, last_income = excluded.last_income,
       total_income = excluded.total_income, tranches = excluded.tranches,
       last_entry_id = excluded.last_entry_id`,
    [
      ...columnsOf(accruals, ['userId', 'accruedThrough', 'earning', 'carry']),
      ...columnsOf(accruals, ['lastIncome', 'totalIncome']),
      accruals.map((accrual) => JSON.stringify(accrual.tranches)),
    ],
  );
}

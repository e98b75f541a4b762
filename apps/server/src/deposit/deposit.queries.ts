import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Deposit, DepositQuery, DepositTotals } from '@hecang/domain/deposit/deposit.schema';
import type { Difference } from '../ledger/ledger.rules';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql, Transaction } from '../platform/database/sql';

const COLUMNS = `id, user_id, product_id, product_name, term_days, rate, principal, interest,
  start_date, maturity_date, status`;

export async function insertDeposit(tx: Transaction, deposit: Deposit): Promise<void> {
  const { id, userId, productId, productName, termDays, rate } = deposit;
  const { principal, interest, startDate, maturityDate, status } = deposit;
  await tx.run(
    `INSERT INTO deposits (${COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      id,
      userId,
      productId,
      productName,
      termDays,
      rate,
      principal,
      interest,
      startDate,
      maturityDate,
      status,
    ],
  );
}

export function findDeposit(sql: Sql, userId: string, id: string): Promise<Deposit | undefined> {
  return sql.first(`SELECT ${COLUMNS} FROM deposits WHERE user_id = $1 AND id = $2`, [userId, id]);
}

export function listDeposits(
  sql: Sql,
  userId: string,
  { cursor = ABOVE_ALL_IDS, status }: DepositQuery,
): Promise<Deposit[]> {
  return sql.rows(
    `SELECT ${COLUMNS} FROM deposits
     WHERE user_id = $1 AND id < $2 AND status = coalesce($3, status) ORDER BY id DESC LIMIT $4`,
    [userId, cursor, status, PAGE_LIMIT],
  );
}

export function findDepositTotals(sql: Sql, userId: string): Promise<DepositTotals> {
  return sql.one(
    `SELECT coalesce(sum(principal) FILTER (WHERE status = 'active'), 0.00) AS principal,
       coalesce(sum(interest) FILTER (WHERE status = 'active'), 0.00) AS interest_due,
       coalesce(sum(interest) FILTER (WHERE status = 'matured'), 0.00) AS interest_paid
     FROM deposits WHERE user_id = $1`,
    [userId],
  );
}

const DUE = "status = 'active' AND maturity_date <= $1";

export async function listOwnersOfDueDeposits(sql: Sql, date: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT user_id FROM deposits WHERE ${DUE}`,
    [date],
  );
  return rows.map((row) => row.userId);
}

/** Answers only with the deposits that were still active, so each is paid once. */
export function markMatured(
  tx: Transaction,
  date: BusinessDate,
  userIds: readonly string[],
): Promise<Deposit[]> {
  return tx.rows(
    `UPDATE deposits SET status = 'matured' WHERE ${DUE} AND user_id = ANY($2)
     RETURNING ${COLUMNS}`,
    [date, userIds],
  );
}

export function findDepositDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT user_id, subject, stored, recomputed
     FROM balances
     LEFT JOIN (
       SELECT user_id, sum(principal) FILTER (WHERE status = 'active') AS principal,
         sum(interest) FILTER (WHERE status = 'matured') AS interest
       FROM deposits GROUP BY user_id
     ) AS held USING (user_id)
     LEFT JOIN (
       SELECT user_id, sum(amount) AS paid FROM ledger_entries
       WHERE kind = 'depositInterest' GROUP BY user_id
     ) AS ledger USING (user_id),
     LATERAL (
       VALUES ('active deposits', coalesce(principal, 0.00), deposit),
         ('deposit interest', coalesce(interest, 0.00), coalesce(paid, 0.00))
     ) AS figure (subject, stored, recomputed)
     WHERE stored <> recomputed`,
  );
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashNeed, Incoming } from '@hecang/domain/cash-need/cash-need.schema';
import type { Lot } from '@hecang/domain/holding/lot.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql, Transaction } from '../platform/database/sql';

export interface OwnNeed extends CashNeed {
  userId: string;
  sent: Decimal;
}

const WITH_SENT = `user_id, amount, date, (
    SELECT coalesce(sum(sent), 0.00) FROM (
      SELECT amount AS sent FROM cash_moves
      WHERE user_id = need.user_id AND id > after_move_id AND kind <> 'topUp'
        AND status <> 'failed' AND arrival_date <= need.date
      UNION ALL
      SELECT coalesce(amount, estimated_amount) FROM orders
      WHERE user_id = need.user_id AND id > after_order_id AND destination = 'bank'
        AND status NOT IN ('failed', 'cancelled') AND reason IS NULL AND settle_date <= need.date
    ) AS payment
  ) AS sent`;

/** A need whose day has passed is over. */
export function findNeed(
  sql: Sql,
  userId: string,
  today: BusinessDate,
): Promise<OwnNeed | undefined> {
  return sql.first(`SELECT ${WITH_SENT} FROM cash_needs need WHERE user_id = $1 AND date >= $2`, [
    userId,
    today,
  ]);
}

export async function upsertNeed(
  sql: Sql,
  userId: string,
  { amount, date }: CashNeed,
  today: BusinessDate,
): Promise<void> {
  await sql.run(
    `INSERT INTO cash_needs (user_id, amount, date, reminded_through, after_move_id, after_order_id)
     VALUES ($1, $2, $3, $4, (SELECT coalesce(max(id), 0) FROM cash_moves WHERE user_id = $1),
       (SELECT coalesce(max(id), 0) FROM orders WHERE user_id = $1))
     ON CONFLICT (user_id) DO UPDATE SET amount = $2, date = $3, reminded_through = $4,
       after_move_id = excluded.after_move_id, after_order_id = excluded.after_order_id
     WHERE (cash_needs.amount, cash_needs.date) <> ($2, $3)`,
    [userId, amount, date, today],
  );
}

export async function deleteNeed(sql: Sql, userId: string): Promise<void> {
  await sql.run('DELETE FROM cash_needs WHERE user_id = $1', [userId]);
}

export type NoticeSpan = Record<'today' | 'until', BusinessDate>;

const NEAR = 'date BETWEEN $1 AND $2 AND reminded_through < $1';

export async function listOwnersOfNearNeeds(
  sql: Sql,
  { today, until }: NoticeSpan,
): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(`SELECT user_id FROM cash_needs WHERE ${NEAR}`, [
    today,
    until,
  ]);
  return rows.map((row) => row.userId);
}

/** Needs dated from `today` through `until`. Each is given out once a day. */
export function claimNearNeeds(
  tx: Transaction,
  { today, until }: NoticeSpan,
  userIds: readonly string[],
): Promise<OwnNeed[]> {
  return tx.rows(
    `UPDATE cash_needs need SET reminded_through = $1 WHERE ${NEAR} AND user_id = ANY($3)
     RETURNING ${WITH_SENT}`,
    [today, until, userIds],
  );
}

/** A sale that waits for a missing NAV has no date to rely on, and is left out. */
export function listIncoming(sql: Sql, userId: string): Promise<Incoming[]> {
  return sql.rows(
    `SELECT 'maturity' AS kind, maturity_date AS date, product_name AS name,
       principal + interest AS amount
     FROM deposits WHERE user_id = $1 AND status = 'active'
     UNION ALL
     SELECT 'proceeds', settle_date, name, estimated_amount FROM orders JOIN funds ON code = fund_code
     WHERE user_id = $1 AND orders.status = 'submitted' AND destination = 'cash'
       AND reason IS NULL AND estimated_amount > 0
     ORDER BY date, amount DESC`,
    [userId],
  );
}

/** Oldest first. Units inside a portfolio are left out, since the redeem form cannot sell them. */
export function listDirectLots(sql: Sql, userId: string): Promise<(Lot & { fundCode: string })[]> {
  return sql.rows(
    `SELECT fund_code, confirm_date, units, cost FROM lots
     WHERE user_id = $1 AND portfolio_id IS NULL ORDER BY fund_code, id`,
    [userId],
  );
}

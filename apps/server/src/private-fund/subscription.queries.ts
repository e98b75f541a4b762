import type { Deadlines } from '@hecang/domain/private-fund/subscription.rules';
import type { CallBackQuery, Subscription } from '@hecang/domain/private-fund/subscription.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { pageOrder } from '../platform/database/page-order';
import type { Sql, Transaction } from '../platform/database/sql';
import type { Ending, SubscriptionTerms } from './subscription.rules';

const COLUMNS = `id, user_id, fund_code, name AS fund_name, holding_days, amount, risk_confirmed,
  request.status, order_id, reason, created_at, cooling_ends_at, lapses_at, finished_at`;
const SUBSCRIPTIONS = `SELECT ${COLUMNS}
  FROM private_subscriptions AS request JOIN funds ON code = fund_code`;

export function insertSubscription(
  tx: Transaction,
  createdAt: Date,
  request: SubscriptionTerms & Deadlines,
): Promise<Subscription> {
  const { userId, fundCode, amount, riskConfirmed, coolingEndsAt, lapsesAt } = request;
  return tx.one(
    `WITH request AS (
       INSERT INTO private_subscriptions
         (user_id, fund_code, amount, risk_confirmed, created_at, cooling_ends_at, lapses_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *
     )
     SELECT ${COLUMNS} FROM request JOIN funds ON code = fund_code`,
    [userId, fundCode, amount, riskConfirmed, createdAt, coolingEndsAt, lapsesAt],
  );
}

export function findSubscription(sql: Sql, id: string): Promise<Subscription | undefined> {
  return sql.first(`${SUBSCRIPTIONS} WHERE id = $1`, [id]);
}

export function findOwnSubscription(
  sql: Sql,
  userId: string,
  id: string,
): Promise<Subscription | undefined> {
  return sql.first(`${SUBSCRIPTIONS} WHERE user_id = $1 AND id = $2`, [userId, id]);
}

export function listOwnSubscriptions(
  sql: Sql,
  userId: string,
  cursor = ABOVE_ALL_IDS,
): Promise<Subscription[]> {
  const text = `${SUBSCRIPTIONS} WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`;
  return sql.rows(text, [userId, cursor, PAGE_LIMIT]);
}

/** Those that wait for a call come in the order in which they lapse, and the rest newest first. */
export function listSubscriptionsByStatus(
  sql: Sql,
  { status, cursor }: CallBackQuery,
): Promise<Subscription[]> {
  const { onward, firstCursor } = pageOrder('id', '$2', status === 'awaitingCall');
  const text = `${SUBSCRIPTIONS} WHERE request.status = $1 AND ${onward}`;
  return sql.rows(text, [status, cursor ?? firstCursor]);
}

export function listDueSubscriptions(
  sql: Sql,
  now: Date,
): Promise<Pick<Subscription, 'id' | 'userId'>[]> {
  return sql.rows(
    `SELECT id, user_id FROM private_subscriptions
     WHERE (status = 'cooling' AND cooling_ends_at <= $1)
       OR (status = 'awaitingCall' AND lapses_at <= $1)`,
    [now],
  );
}

export async function markAwaitingCall(tx: Transaction, id: string): Promise<void> {
  await tx.run("UPDATE private_subscriptions SET status = 'awaitingCall' WHERE id = $1", [id]);
}

export function markFinished(
  tx: Transaction,
  id: string,
  finishedAt: Date,
  { status, orderId, reason }: Ending,
): Promise<Subscription> {
  return tx.one(
    `UPDATE private_subscriptions AS request
     SET status = $2, order_id = $3, reason = $4, finished_at = $5
     FROM funds WHERE id = $1 AND code = fund_code RETURNING ${COLUMNS}`,
    [id, status, orderId, reason, finishedAt],
  );
}

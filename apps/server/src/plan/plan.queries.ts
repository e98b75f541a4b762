import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { StoredPlan } from './stored-plan';

const TERMS = ['amount', 'frequency', 'day', 'source', 'cardId', 'riskConfirmed'] as const;
export type AcceptedTerms = Pick<StoredPlan, (typeof TERMS)[number]>;

export const PLANS = `SELECT id, user_id, fund_code, amount, frequency, day, source, card_id,
    risk_confirmed, status, due_on, failures, resume_rule, paused_on, threshold_as_of, created_at,
    (SELECT name FROM funds WHERE code = fund_code) AS fund_name
  FROM plans`;

export function insertPlan(
  tx: Transaction,
  createdAt: Date,
  plan: AcceptedTerms & Pick<StoredPlan, 'userId' | 'fundCode' | 'dueOn'>,
): Promise<{ id: string }> {
  return tx.one(
    `INSERT INTO plans (amount, frequency, day, source, card_id, risk_confirmed,
       user_id, fund_code, due_on, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [...TERMS.map((key) => plan[key]), plan.userId, plan.fundCode, plan.dueOn, createdAt],
  );
}

/** A plan that changed is compared with the cash afresh. */
export async function updatePlans(tx: Transaction, plans: readonly StoredPlan[]): Promise<void> {
  await tx.run(
    `UPDATE plans SET amount = new.amount, frequency = new.frequency, day = new.day,
       source = new.source, card_id = new.card_id, risk_confirmed = new.risk_confirmed,
       status = new.status, due_on = new.due_on, failures = new.failures,
       resume_rule = new.resume_rule, paused_on = new.paused_on,
       threshold_as_of = new.threshold_as_of, cash_checked = false
     FROM unnest($1::bigint[], $2::numeric[], $3::text[], $4::int[], $5::text[], $6::bigint[],
         $7::boolean[], $8::text[], $9::date[], $10::int[], $11::jsonb[], $12::date[], $13::date[])
       AS new (id, amount, frequency, day, source, card_id, risk_confirmed, status, due_on,
         failures, resume_rule, paused_on, threshold_as_of)
     WHERE plans.id = new.id`,
    [
      ...columnsOf(plans, ['id', ...TERMS, 'status', 'dueOn', 'failures']),
      ...columnsOf(plans, ['resumeRule', 'pausedOn', 'thresholdAsOf']),
    ],
  );
}

export function findPlan(sql: Sql, userId: string, id: string): Promise<StoredPlan | undefined> {
  return sql.first(`${PLANS} WHERE user_id = $1 AND id = $2`, [userId, id]);
}

/** Newest first, with the ended ones after all the others. */
export function listPlans(sql: Sql, userId: string, cursor = ABOVE_ALL_IDS): Promise<StoredPlan[]> {
  return sql.rows(
    `${PLANS} WHERE user_id = $1 AND (status <> 'ended', id) < (
       NOT EXISTS (SELECT FROM plans WHERE user_id = $1 AND id = $2 AND status = 'ended'), $2
     )
     ORDER BY status <> 'ended' DESC, id DESC LIMIT $3`,
    [userId, cursor, PAGE_LIMIT],
  );
}

export function findUnendedPlans(sql: Sql, userId: string): Promise<StoredPlan[]> {
  return sql.rows(`${PLANS} WHERE user_id = $1 AND status <> 'ended'`, [userId]);
}

/** One row for each of these orders that a plan placed, oldest order first. */
export function findPlansOfOrders(
  sql: Sql,
  orderIds: readonly string[],
): Promise<(StoredPlan & { orderId: string })[]> {
  // By id first, or PostgreSQL may choose to read the orders of every plan.
  return sql.rows(
    `WITH given AS MATERIALIZED (SELECT id, kind, parent_id FROM orders WHERE id = ANY($1))
     SELECT plan.*, given.id AS order_id
     FROM given JOIN (${PLANS}) AS plan ON plan.id = given.parent_id
     WHERE given.kind = 'plan' ORDER BY given.id`,
    [orderIds],
  );
}

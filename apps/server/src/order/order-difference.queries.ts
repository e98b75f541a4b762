import type { Difference } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

/** Frozen units against the sales that are open. */
export function findFrozenUnitDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT user_id, fund_code || ' frozen units' AS subject,
       sum(stored) AS stored, sum(recomputed) AS recomputed
     FROM (
       SELECT user_id, fund_code, portfolio_id, frozen_units, 0.00
       FROM holdings WHERE frozen_units <> 0
       UNION ALL
       SELECT user_id, fund_code, portfolio_id, 0.00, units
       FROM orders WHERE status = 'submitted' AND side = 'sell'
     ) AS sides (user_id, fund_code, portfolio_id, stored, recomputed)
     GROUP BY user_id, fund_code, portfolio_id
     HAVING sum(stored) <> sum(recomputed)`,
  );
}

/** The unit record against confirmed orders. */
export function findOrderDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `WITH sides (order_id, user_id, fund_code, portfolio_id, units, amount, due_units, due_amount) AS (
       SELECT order_id, user_id, fund_code, portfolio_id, abs(units), abs(cash_flow), 0.00, 0.00
       FROM unit_entries WHERE order_id IS NOT NULL
       UNION ALL
       SELECT id, user_id, fund_code, portfolio_id, 0.00, 0.00, units, amount
       FROM orders WHERE status IN ('confirmed', 'settled') AND kind <> 'term'
     ), totals (order_id, user_id, fund_code, units, amount, due_units, due_amount) AS (
       SELECT order_id, user_id, fund_code, sum(units), sum(amount), sum(due_units), sum(due_amount)
       FROM sides GROUP BY order_id, user_id, fund_code, portfolio_id
     )
     SELECT user_id, fund_code || ' ' || figure || ' of order ' || order_id AS subject,
       stored, recomputed
     FROM totals, LATERAL (
       VALUES ('units', units, due_units), ('amount', amount, due_amount)
     ) AS pair (figure, stored, recomputed)
     WHERE stored <> recomputed`,
  );
}

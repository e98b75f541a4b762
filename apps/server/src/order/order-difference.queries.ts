import type { Difference } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

/** Frozen units against the sales that are open, and the unit record against confirmed orders. */
export function findOrderDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT user_id, fund_code || ' ' || figure AS subject,
       sum(stored) AS stored, sum(recomputed) AS recomputed
     FROM (
       SELECT user_id, fund_code, portfolio_id, 'frozen units', frozen_units, 0.00 FROM holdings
       UNION ALL
       SELECT user_id, fund_code, portfolio_id, 'frozen units', 0.00, units
       FROM orders WHERE status = 'submitted' AND side = 'sell'
       UNION ALL
       SELECT user_id, fund_code, portfolio_id, figure || order_id, abs(value), 0.00
       FROM unit_entries, LATERAL (
         VALUES ('units of order ', units), ('amount of order ', cash_flow)
       ) AS recorded (figure, value)
       WHERE order_id IS NOT NULL
       UNION ALL
       SELECT user_id, fund_code, portfolio_id, figure || id, 0.00, value
       FROM orders, LATERAL (
         VALUES ('units of order ', units), ('amount of order ', amount)
       ) AS confirmed (figure, value)
       WHERE status IN ('confirmed', 'settled') AND kind <> 'term'
     ) AS sides (user_id, fund_code, portfolio_id, figure, stored, recomputed)
     GROUP BY user_id, fund_code, portfolio_id, figure
     HAVING sum(stored) <> sum(recomputed)`,
  );
}

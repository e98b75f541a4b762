import type { Difference } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

/** Every fen that is frozen or in transit must belong to something that is still under way. */
export function findHeldMoneyDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `WITH claims (user_id, account, amount) AS (
       SELECT user_id, 'frozen', amount FROM orders WHERE status = 'submitted' AND source = 'cash'
       UNION ALL
       SELECT user_id, 'frozen', amount FROM private_subscriptions WHERE finished_at IS NULL
       UNION ALL
       SELECT user_id, 'transit', amount FROM orders
       WHERE (status = 'submitted' AND bank_status = 'debited')
         OR (status = 'confirmed' AND destination = 'bank') OR bank_status = 'crediting'
       UNION ALL
       SELECT user_id, 'transit', amount FROM cash_moves
       WHERE kind <> 'topUp' AND status IN ('scheduled', 'pending')
     )
     SELECT user_id, account || ' money under way' AS subject, held.amount AS stored,
       coalesce(sum(claims.amount), 0.00) AS recomputed
     FROM balances
     CROSS JOIN LATERAL (VALUES ('frozen', frozen), ('transit', transit)) AS held (account, amount)
     LEFT JOIN claims USING (user_id, account)
     GROUP BY user_id, account, held.amount
     HAVING held.amount <> coalesce(sum(claims.amount), 0)`,
  );
}

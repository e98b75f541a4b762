import type { UnderWay } from '@hecang/domain/insight/assets.schema';
import type { Sql } from '../platform/database/sql';

/** Soonest first. A card buy appears once the bank has paid, and a conversion as its selling leg. */
export function listUnderWay(sql: Sql, userId: string): Promise<UnderWay[]> {
  return sql.rows(
    `SELECT kind, arrival_date, count(*)::int, sum(amount) AS amount, max(id) AS latest_id FROM (
       SELECT id, coalesce(amount, estimated_amount) AS amount,
         CASE WHEN status IN ('failed', 'cancelled') THEN 'refund'
           WHEN status = 'confirmed' THEN 'payout'
           WHEN side = 'buy' THEN 'buy'
           WHEN destination = 'fund' THEN 'conversion'
           ELSE 'sale' END AS kind,
         CASE WHEN reason IS NULL THEN settle_date END AS arrival_date
       FROM orders WHERE user_id = $1 AND (
         (status = 'submitted' AND (side = 'sell' OR source = 'cash' OR bank_status = 'debited'))
         OR (status = 'confirmed' AND destination = 'bank') OR bank_status = 'crediting')
       UNION ALL
       SELECT id, amount, 'withdrawal', CASE WHEN status = 'scheduled' THEN arrival_date END
       FROM cash_moves WHERE user_id = $1 AND kind <> 'topUp' AND status IN ('scheduled', 'pending')
       UNION ALL
       SELECT id, amount, 'subscription', NULL
       FROM private_subscriptions WHERE user_id = $1 AND finished_at IS NULL
     ) AS moving
     GROUP BY kind, arrival_date ORDER BY arrival_date, kind`,
    [userId],
  );
}

import type { StoredHolding } from '../holding/holding.rules';
import { columnsOf, type Sql } from '../platform/database/sql';
import type { StakeKey } from './follow.queries';

const OF_STAKES = `JOIN unnest($1::bigint[], $2::bigint[]) AS stake (user_id, portfolio_id)
  USING (user_id, portfolio_id)`;

export function findLegs(sql: Sql, keys: readonly StakeKey[]): Promise<StoredHolding[]> {
  return sql.rows(
    `SELECT * FROM holdings ${OF_STAKES} ORDER BY cost DESC, fund_code`,
    columnsOf(keys, ['userId', 'portfolioId']),
  );
}

export function findOpenTrades(
  sql: Sql,
  keys: readonly StakeKey[],
): Promise<(StakeKey & { id: string })[]> {
  // Without the ANY, a plan made while few orders are open reads everybody's.
  return sql.rows(
    `SELECT user_id, portfolio_id, max(parent_id) AS id FROM orders ${OF_STAKES}
     WHERE orders.user_id = ANY($1) AND status = 'submitted' GROUP BY user_id, portfolio_id`,
    columnsOf(keys, ['userId', 'portfolioId']),
  );
}

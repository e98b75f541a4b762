import {
  STATEMENT_KINDS,
  type StatementLine,
  type StatementQuery,
} from '@hecang/domain/cash/cash-statement.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

/** Newest first. Each line's balance is worked back from today's, so no older entry is read. */
export function listStatementLines(
  sql: Sql,
  userId: string,
  { cursor = ABOVE_ALL_IDS, flow }: StatementQuery,
): Promise<StatementLine[]> {
  return sql.rows(
    `SELECT * FROM (
       SELECT id, kind, reference, change AS amount, memo, value_date, posted_at,
         (SELECT cash FROM balances WHERE user_id = $1) + change
           - sum(change) OVER (ORDER BY id DESC ROWS UNBOUNDED PRECEDING) AS balance_after
       FROM ledger_entries,
         LATERAL (SELECT CASE to_account WHEN 'cash' THEN amount ELSE -amount END) AS side (change)
       WHERE user_id = $1 AND 'cash' IN (from_account, to_account)
     ) AS line
     WHERE id < $2 AND ($3::text[] IS NULL OR kind = ANY($3))
     ORDER BY id DESC LIMIT $4`,
    [userId, cursor, flow && STATEMENT_KINDS[flow], PAGE_LIMIT],
  );
}

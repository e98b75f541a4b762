import type { WatchEdit } from '@hecang/domain/watchlist/watchlist.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

/** An empty list has no row to lock. */
export async function lockWatchlist(tx: Transaction, userId: string): Promise<void> {
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('watchlist'), hashtext($1))`, [userId]);
}

/** Newest first, with tombstones. */
export const listWatchEdits = (sql: Sql, userId: string): Promise<WatchEdit[]> =>
  sql.rows(
    `SELECT fund_code, position, updated_at, deleted FROM watch_items
     WHERE user_id = $1 ORDER BY updated_at DESC`,
    [userId],
  );

export async function saveWatchEdits(
  tx: Transaction,
  userId: string,
  edits: readonly WatchEdit[],
): Promise<void> {
  await tx.run(
    `INSERT INTO watch_items (user_id, fund_code, position, updated_at, deleted)
     SELECT $1, fund_code, position, updated_at, deleted IS TRUE
     FROM unnest($2::text[], $3::integer[], $4::timestamptz[], $5::boolean[])
       AS edit (fund_code, position, updated_at, deleted)
     ON CONFLICT (user_id, fund_code) DO UPDATE
     SET position = excluded.position, updated_at = excluded.updated_at, deleted = excluded.deleted`,
    [userId, ...columnsOf(edits, ['fundCode', 'position', 'updatedAt', 'deleted'])],
  );
}

export async function deleteWatchlist(tx: Transaction, userId: string): Promise<void> {
  await tx.run('DELETE FROM watch_items WHERE user_id = $1', [userId]);
}

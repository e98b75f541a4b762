import type { Sql, Transaction } from '../platform/database/sql';

export interface Attempts {
  failures: number;
  lockedUntil: string | null;
}

export type StoredPassword = Attempts & { hash: string };

const STORED = 'SELECT hash, failures, locked_until FROM trade_passwords WHERE user_id = $1';

/** A new password lifts the lock and revokes every device secret. */
export async function saveTradePassword(
  tx: Transaction,
  userId: string,
  hash: string,
): Promise<void> {
  await tx.run('DELETE FROM device_secrets WHERE user_id = $1', [userId]);
  await tx.run(
    `INSERT INTO trade_passwords (user_id, hash) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET hash = excluded.hash, failures = 0, locked_until = NULL`,
    [userId, hash],
  );
}

export const readTradePassword = (sql: Sql, userId: string): Promise<StoredPassword> =>
  sql.one(STORED, [userId]);

export const lockTradePassword = (tx: Transaction, userId: string): Promise<StoredPassword> =>
  tx.one(`${STORED} FOR UPDATE`, [userId]);

export async function saveAttempts(sql: Sql, userId: string, attempts: Attempts): Promise<void> {
  await sql.run('UPDATE trade_passwords SET failures = $2, locked_until = $3 WHERE user_id = $1', [
    userId,
    attempts.failures,
    attempts.lockedUntil,
  ]);
}

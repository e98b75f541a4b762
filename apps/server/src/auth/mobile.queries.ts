import type { Sql, Transaction } from '../platform/database/sql';

/** The user who signs in with this number. */
export async function lockMobileOwner(
  tx: Transaction,
  mobile: string,
): Promise<string | undefined> {
  const owner = await tx.first<{ id: string }>(
    'SELECT id FROM users WHERE mobile = $1 AND retired_at IS NULL FOR UPDATE',
    [mobile],
  );
  return owner?.id;
}

export async function setMobile(sql: Sql, userId: string, mobile: string): Promise<void> {
  await sql.run('UPDATE users SET mobile = $2 WHERE id = $1', [userId, mobile]);
}

export async function signOutEverywhere(sql: Sql, userId: string): Promise<void> {
  await sql.run('DELETE FROM devices WHERE user_id = $1', [userId]);
}

/** The user keeps their records and frees their number. */
export async function retireUser(tx: Transaction, userId: string, at: Date): Promise<void> {
  await tx.run('UPDATE users SET retired_at = $2 WHERE id = $1', [userId, at]);
  await signOutEverywhere(tx, userId);
}

import type { Sql } from '../platform/database/sql';

export async function findAddress(sql: Sql, userId: string): Promise<string | null> {
  const stored = await sql.first<{ email: string }>(
    'SELECT email FROM statement_addresses WHERE user_id = $1',
    [userId],
  );
  return stored?.email ?? null;
}

export async function upsertAddress(
  sql: Sql,
  userId: string,
  email: string,
  now: Date,
): Promise<void> {
  await sql.run(
    `INSERT INTO statement_addresses (user_id, email, verified_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET email = $2, verified_at = $3`,
    [userId, email, now],
  );
}

export async function deleteAddress(sql: Sql, userId: string): Promise<void> {
  await sql.run('DELETE FROM statement_addresses WHERE user_id = $1', [userId]);
}

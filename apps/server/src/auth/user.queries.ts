import type { Sql, Transaction } from '../platform/database/sql';

export async function findOrCreateUser(
  sql: Sql,
  user: { mobile: string; nickname: string; createdAt: Date },
): Promise<string> {
  const { id } = await sql.one<{ id: string }>(
    `INSERT INTO users (mobile, nickname, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (mobile) WHERE retired_at IS NULL DO UPDATE SET mobile = excluded.mobile
     RETURNING id`,
    [user.mobile, user.nickname, user.createdAt],
  );
  return id;
}

/** Makes opening an account and retiring its user take turns. False once they are retired. */
export async function lockUser(tx: Transaction, userId: string): Promise<boolean> {
  const locked = await tx.run(
    'SELECT FROM users WHERE id = $1 AND retired_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  return locked === 1;
}

export async function readMobile(sql: Sql, userId: string): Promise<string> {
  const user = await sql.one<{ mobile: string }>('SELECT mobile FROM users WHERE id = $1', [
    userId,
  ]);
  return user.mobile;
}

export async function setNickname(sql: Sql, userId: string, nickname: string): Promise<void> {
  await sql.run('UPDATE users SET nickname = $2 WHERE id = $1', [userId, nickname]);
}

import type { Sql } from '../platform/database/sql';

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

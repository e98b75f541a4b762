import type { Sql } from '../platform/database/sql';

export async function insertDevice(sql: Sql, userId: string, name?: string): Promise<string> {
  const { id } = await sql.one<{ id: string }>(
    'INSERT INTO devices (user_id, name) VALUES ($1, $2) RETURNING id',
    [userId, name],
  );
  return id;
}

/** Its tokens go with it. */
export function deleteDevice(sql: Sql, userId: string, deviceId: string): Promise<number> {
  return sql.run('DELETE FROM devices WHERE user_id = $1 AND id = $2', [userId, deviceId]);
}

import type { Page } from '@hecang/domain/api/page.schema';
import type { Device } from '@hecang/domain/auth/device.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';
import type { Session } from './token.queries';

export async function insertDevice(
  sql: Sql,
  userId: string,
  at: Date,
  name?: string,
): Promise<string> {
  const { id } = await sql.one<{ id: string }>(
    `INSERT INTO devices (user_id, name, signed_in_at, last_seen_at) VALUES ($1, $2, $3, $3)
     RETURNING id`,
    [userId, name, at],
  );
  return id;
}

export async function touchDevice(sql: Sql, deviceId: string, at: Date): Promise<void> {
  await sql.run('UPDATE devices SET last_seen_at = $2 WHERE id = $1', [deviceId, at]);
}

export async function listDevices(
  sql: Sql,
  { userId, deviceId }: Session,
  cursor = ABOVE_ALL_IDS,
): Promise<Page<Device>> {
  const devices = await sql.rows<Device>(
    `SELECT id, name, signed_in_at, last_seen_at, id = $2 AS is_current
     FROM devices WHERE user_id = $1 AND id < $3 ORDER BY id DESC LIMIT $4`,
    [userId, deviceId, cursor, PAGE_LIMIT],
  );
  return pageById(devices);
}

/** Its tokens, device secret and push registration go with it. */
export function deleteDevice(sql: Sql, userId: string, deviceId: string): Promise<number> {
  return sql.run('DELETE FROM devices WHERE user_id = $1 AND id = $2', [userId, deviceId]);
}

export async function deleteOtherDevices(sql: Sql, { userId, deviceId }: Session): Promise<void> {
  await sql.run('DELETE FROM devices WHERE user_id = $1 AND id <> $2', [userId, deviceId]);
}

import type { Session } from '../auth/token.queries';
import type { Sql } from '../platform/database/sql';
import type { Attempts } from './trade-password.queries';

/** Answers with the password's state, since its lock blocks device secrets too. */
export function matchDeviceSecret(
  sql: Sql,
  userId: string,
  secretHash: Buffer,
): Promise<Attempts | undefined> {
  return sql.first(
    `SELECT failures, locked_until FROM device_secrets JOIN trade_passwords USING (user_id)
     WHERE user_id = $1 AND secret_hash = $2`,
    [userId, secretHash],
  );
}

export async function saveDeviceSecret(
  sql: Sql,
  { deviceId }: Session,
  secretHash: Buffer,
): Promise<void> {
  await sql.run(
    `INSERT INTO device_secrets (device_id, user_id, secret_hash)
     SELECT id, user_id, $2 FROM devices WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (device_id) DO UPDATE SET secret_hash = excluded.secret_hash`,
    [deviceId, secretHash],
  );
}

export async function deleteDeviceSecret(sql: Sql, { deviceId }: Session): Promise<void> {
  await sql.run('DELETE FROM device_secrets WHERE device_id = $1', [deviceId]);
}

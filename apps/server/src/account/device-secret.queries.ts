import type { Session } from '../auth/token.queries';
import { columnsOf, inPlaces, type Placed, type Sql } from '../platform/database/sql';
import type { Attempts } from './trade-password.queries';

export interface SecretClaim {
  userId: string;
  secretHash: Buffer;
}

/** Answers each match with the password's state, since its lock blocks device secrets too. */
export async function matchDeviceSecrets(
  sql: Sql,
  claims: readonly SecretClaim[],
): Promise<(Attempts | undefined)[]> {
  const rows = await sql.rows<Attempts & Placed>(
    `SELECT place, failures, locked_until
     FROM unnest($1::bigint[], $2::bytea[]) WITH ORDINALITY AS given (user_id, secret_hash, place)
     JOIN device_secrets USING (user_id, secret_hash) JOIN trade_passwords USING (user_id)`,
    columnsOf(claims, ['userId', 'secretHash']),
  );
  return inPlaces(claims, rows);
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

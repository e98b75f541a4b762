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

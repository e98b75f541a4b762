import type { SecurityState } from '@hecang/domain/account/security.schema';
import type { Session } from '../auth/token.queries';
import type { Sql } from '../platform/database/sql';

export function readSecurityState(sql: Sql, session: Session, now: Date): Promise<SecurityState> {
  return sql.one(
    `SELECT EXISTS (SELECT FROM device_secrets WHERE device_id = $2) AS has_device_secret,
       (SELECT locked_until FROM trade_passwords WHERE user_id = $1 AND locked_until > $3)
         AS trading_locked_until,
       (SELECT withdrawals_held_until FROM accounts
        WHERE user_id = $1 AND withdrawals_held_until > $3)`,
    [session.userId, session.deviceId, now],
  );
}

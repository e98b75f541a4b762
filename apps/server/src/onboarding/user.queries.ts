import type { User } from '@hecang/domain/account/account.schema';
import type { Sql } from '../platform/database/sql';

export function readUser(sql: Sql, userId: string): Promise<User> {
  return sql.one(
    `SELECT id, mobile, auth_id, nickname, created_at, real_name, id_number_masked, risk_level,
       risk_assessed_at, coalesce(status, 'none') AS account_status,
       coalesce(hnw_status, 'none') AS hnw_status
     FROM users LEFT JOIN accounts ON user_id = id AND status <> 'closed'
     WHERE id = $1`,
    [userId],
  );
}

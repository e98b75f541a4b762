import type { StaffMember } from '@hecang/domain/staff/staff.schema';
import type { Sql } from '../platform/database/sql';
import { randomToken } from '../platform/vault';
import { MEMBER_COLUMNS } from './staff.queries';

/** One shift, in real time. */
const SESSION_LIFE = '12 hours';

export interface StaffSession extends StaffMember {
  expiresAt: string;
}

export async function openStaffSession(sql: Sql, staffId: string): Promise<string> {
  const token = randomToken();
  await sql.run(
    `WITH expired AS (DELETE FROM staff_sessions WHERE staff_id = $2 AND expires_at < now())
     INSERT INTO staff_sessions (token_hash, staff_id, expires_at)
     VALUES (sha256($1), $2, now() + $3::interval)`,
    [Buffer.from(token), staffId, SESSION_LIFE],
  );
  return token;
}

export function findStaffSession(sql: Sql, token: string): Promise<StaffSession | undefined> {
  return sql.first(
    `SELECT ${MEMBER_COLUMNS}, expires_at FROM staff_sessions JOIN staff ON staff.id = staff_id
     WHERE token_hash = sha256($1) AND expires_at > now() AND enabled`,
    [Buffer.from(token)],
  );
}

export async function closeStaffSession(sql: Sql, token: string): Promise<void> {
  await sql.run('DELETE FROM staff_sessions WHERE token_hash = sha256($1)', [Buffer.from(token)]);
}

export async function closeStaffSessions(sql: Sql, staffId: string, except = ''): Promise<void> {
  await sql.run('DELETE FROM staff_sessions WHERE staff_id = $1 AND token_hash <> sha256($2)', [
    staffId,
    Buffer.from(except),
  ]);
}

import {
  ACTIVATION_HOURS,
  type NewStaff,
  type StaffChange,
  type StaffMember,
} from '@hecang/domain/staff/staff.schema';
import type { Sql } from '../platform/database/sql';

export const MEMBER_COLUMNS =
  'staff.id, username, name, roles, enabled, password_hash IS NOT NULL AS activated';

export interface StaffCredentials extends StaffMember {
  passwordHash: string | null;
  totpSecretSealed: Buffer;
}

export interface InvitationSecrets {
  activationHash: Buffer;
  totpSecretSealed: Buffer;
}

const CREDENTIALS = `SELECT ${MEMBER_COLUMNS}, password_hash, totp_secret_sealed FROM staff`;

export function listStaff(sql: Sql): Promise<StaffMember[]> {
  return sql.rows(`SELECT ${MEMBER_COLUMNS} FROM staff ORDER BY enabled DESC, id`);
}

export function findByUsername(sql: Sql, username: string): Promise<StaffCredentials | undefined> {
  return sql.first(`${CREDENTIALS} WHERE username = $1`, [username]);
}

export function findInvited(sql: Sql, codeHash: Buffer): Promise<StaffCredentials | undefined> {
  return sql.first(
    `${CREDENTIALS} WHERE activation_hash = $1 AND activation_expires_at > now() AND enabled`,
    [codeHash],
  );
}

/** Answers with nothing when the username is taken. */
export function insertStaff(
  sql: Sql,
  { username, name, roles }: NewStaff,
  secrets: InvitationSecrets,
): Promise<StaffMember | undefined> {
  return sql.first(
    `INSERT INTO staff (username, name, roles, activation_hash, totp_secret_sealed,
       activation_expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(hours => $6))
     ON CONFLICT (username) DO NOTHING RETURNING ${MEMBER_COLUMNS}`,
    [username, name, roles, secrets.activationHash, secrets.totpSecretSealed, ACTIVATION_HOURS],
  );
}

export function updateStaff(
  sql: Sql,
  id: string,
  { name, roles, enabled }: StaffChange,
): Promise<StaffMember | undefined> {
  return sql.first(
    `UPDATE staff SET name = $2, roles = $3, enabled = $4 WHERE id = $1 RETURNING ${MEMBER_COLUMNS}`,
    [id, name, roles, enabled],
  );
}

export function replaceCredentials(
  sql: Sql,
  id: string,
  secrets: InvitationSecrets,
): Promise<StaffMember | undefined> {
  return sql.first(
    `UPDATE staff
     SET password_hash = NULL, activation_hash = $2, totp_secret_sealed = $3, totp_step = 0,
       activation_expires_at = now() + make_interval(hours => $4)
     WHERE id = $1 RETURNING ${MEMBER_COLUMNS}`,
    [id, secrets.activationHash, secrets.totpSecretSealed, ACTIVATION_HOURS],
  );
}

export async function setPassword(sql: Sql, id: string, passwordHash: string): Promise<void> {
  await sql.run('UPDATE staff SET password_hash = $2, activation_hash = NULL WHERE id = $1', [
    id,
    passwordHash,
  ]);
}

/** False when a code of this step or a later one has been accepted already. */
export async function spendTotpStep(sql: Sql, id: string, step: number): Promise<boolean> {
  const text = 'UPDATE staff SET totp_step = $2 WHERE id = $1 AND totp_step < $2';
  return (await sql.run(text, [id, step])) === 1;
}

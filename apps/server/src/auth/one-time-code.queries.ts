import type { Sql } from '../platform/database/sql';

export const CODE_MINUTES = 5;
const MAX_TRIES = 5;

export interface CodeKey {
  /** The mobile number or e-mail address that the code goes to. */
  address: string;
  purpose: string;
}

export async function replaceCode(sql: Sql, key: CodeKey, codeHash: Buffer): Promise<void> {
  await sql.run(
    `INSERT INTO one_time_codes (address, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (address, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0, used = false`,
    [key.address, key.purpose, codeHash, CODE_MINUTES],
  );
}

/** One statement counts the try and spends the code, so parallel guesses gain nothing. */
export function tryCode(
  sql: Sql,
  key: CodeKey,
  codeHash: Buffer,
): Promise<{ matched: boolean } | undefined> {
  return sql.first(
    `UPDATE one_time_codes SET tries = tries + 1, used = (code_hash = $3)
     WHERE address = $1 AND purpose = $2 AND NOT used AND tries < $4 AND expires_at > now()
     RETURNING used AS matched`,
    [key.address, key.purpose, codeHash, MAX_TRIES],
  );
}

export async function deleteExpiredCodes(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM one_time_codes WHERE expires_at < now()');
}

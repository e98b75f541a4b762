import { columnsOf, type Sql } from './database/sql';

export interface RequestKey {
  userId: string;
  key: string;
}

export interface StoredKey extends RequestKey {
  fingerprint: Buffer;
  resultId: string;
}

export function findIdempotencyKeys(sql: Sql, keys: readonly RequestKey[]): Promise<StoredKey[]> {
  return sql.rows(
    `SELECT stored.* FROM unnest($1::bigint[], $2::text[]) AS given (user_id, key), LATERAL (
       SELECT user_id, key, fingerprint, result_id FROM idempotency_keys
       WHERE user_id = given.user_id AND key = given.key LIMIT 1
     ) AS stored`,
    columnsOf(keys, ['userId', 'key']),
  );
}

export async function insertIdempotencyKeys(sql: Sql, keys: readonly StoredKey[]): Promise<void> {
  if (keys.length === 0) return;
  await sql.run(
    `INSERT INTO idempotency_keys (user_id, key, fingerprint, result_id)
     SELECT * FROM unnest($1::bigint[], $2::text[], $3::bytea[], $4::text[])`,
    columnsOf(keys, ['userId', 'key', 'fingerprint', 'resultId']),
  );
}

import type { Sql } from './database/sql';

interface StoredResult {
  fingerprint: Buffer;
  resultId: string;
}

export function findIdempotencyKey(
  sql: Sql,
  userId: string,
  key: string,
): Promise<StoredResult | undefined> {
  return sql.first(
    'SELECT fingerprint, result_id FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
}

export async function insertIdempotencyKey(
  sql: Sql,
  userId: string,
  key: string,
  { fingerprint, resultId }: StoredResult,
): Promise<void> {
  await sql.run(
    'INSERT INTO idempotency_keys (user_id, key, fingerprint, result_id) VALUES ($1, $2, $3, $4)',
    [userId, key, fingerprint, resultId],
  );
}

import { hash } from 'node:crypto';
import type { Transaction } from './database/sql';
import { Refusal } from './http/refusal';
import { findIdempotencyKey, insertIdempotencyKey } from './idempotency.queries';

export interface KeyedRequest {
  userId: string;
  key: string;
  /** What was asked for, free of passwords and secrets. */
  content: unknown;
}

/**
 * Runs `create` the first time a key is seen, and answers with the id of what it made every time.
 * The caller holds the investor's lock. A refusal rolls back, so it is never stored.
 */
export async function createOnce(
  tx: Transaction,
  { userId, key, content }: KeyedRequest,
  create: () => Promise<string>,
): Promise<string> {
  const fingerprint = hash('sha256', JSON.stringify(content), 'buffer');
  const earlier = await findIdempotencyKey(tx, userId, key);
  if (earlier?.fingerprint.equals(fingerprint)) return earlier.resultId;
  if (earlier) {
    throw new Refusal('IDEMPOTENCY_KEY_REUSED', '上一笔请求已经受理，请先查看交易记录', 409);
  }
  const resultId = await create();
  await insertIdempotencyKey(tx, userId, key, { fingerprint, resultId });
  return resultId;
}

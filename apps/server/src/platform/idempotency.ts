import { hash } from 'node:crypto';
import type { Transaction } from './database/sql';
import { Refusal } from './http/refusal';
import { insertIdempotencyKeys, type RequestKey, type StoredKey } from './idempotency.queries';

export interface KeyedRequest extends RequestKey {
  /** What was asked for, free of passwords and secrets. */
  content: unknown;
}

interface Made {
  id: string;
}

const fingerprintOf = ({ content }: KeyedRequest): Buffer =>
  hash('sha256', JSON.stringify(content), 'buffer');

const repeatOf = (earlier: StoredKey, request: KeyedRequest): Made | Refusal =>
  earlier.fingerprint.equals(fingerprintOf(request))
    ? { id: earlier.resultId }
    : new Refusal('IDEMPOTENCY_KEY_REUSED', '上一笔请求已经受理，请先查看交易记录', 409);

/**
 * Gives `create` the requests whose keys are new, and answers a repeat with the id of what it made.
 * Each request is from a different investor, under whose lock the caller found the `used` keys. A
 * refusal is never stored.
 */
export async function createOnce<Request extends KeyedRequest>(
  tx: Transaction,
  requests: readonly Request[],
  used: readonly StoredKey[],
  create: (fresh: Request[]) => Promise<(Made | Refusal)[]>,
): Promise<(Made | Refusal)[]> {
  const stored = new Map(used.map((key) => [key.userId, key]));
  const fresh = requests.filter(({ userId }) => !stored.has(userId));
  const created = fresh.length > 0 ? await create(fresh) : [];

  const newKeys: StoredKey[] = [];
  const outcomes = requests.map((request) => {
    const { userId, key } = request;
    const earlier = stored.get(userId);
    if (earlier) return repeatOf(earlier, request);
    const outcome = created.shift() as Made | Refusal;
    if (!(outcome instanceof Refusal)) {
      newKeys.push({ userId, key, fingerprint: fingerprintOf(request), resultId: outcome.id });
    }
    return outcome;
  });
  await insertIdempotencyKeys(tx, newKeys);
  return outcomes;
}

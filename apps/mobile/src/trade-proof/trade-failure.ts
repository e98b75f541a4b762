import { isRefusal, problemOf } from '@hecang/api-client/problem';

/** These are decided before the server looks at the idempotency key. */
const PROOF_REFUSALS = ['TRADE_PASSWORD_WRONG', 'TRADING_LOCKED', 'DEVICE_SECRET_REVOKED'];

/** Only `refused` shows that no trade exists under the key, so only then is the key renewed. */
export function tradeFailureOf(error: unknown): 'badProof' | 'refused' | 'unknown' {
  if (!isRefusal(error)) return 'unknown';
  return PROOF_REFUSALS.includes(problemOf(error)?.code ?? '') ? 'badProof' : 'refused';
}

import { isRefusal, problemOf } from '@hecang/api-client/problem';

const PROOF_REFUSALS = ['TRADE_PASSWORD_WRONG', 'TRADING_LOCKED', 'DEVICE_SECRET_REVOKED'];
/** These tell of a trade that is stored under the idempotency key. Other refusals store nothing. */
const STORED_REFUSALS = ['IDEMPOTENCY_KEY_REUSED', 'BANK_DECLINED'];

const codeOf = (error: unknown): string => problemOf(error)?.code ?? '';

export const showsKeyUsed = (error: unknown): boolean => STORED_REFUSALS.includes(codeOf(error));

/** The sheet asks again after `badProof`, offers a retry after `unknown`, and closes on `refused`. */
export function tradeFailureOf(error: unknown): 'badProof' | 'refused' | 'unknown' {
  if (!isRefusal(error)) return 'unknown';
  return PROOF_REFUSALS.includes(codeOf(error)) ? 'badProof' : 'refused';
}

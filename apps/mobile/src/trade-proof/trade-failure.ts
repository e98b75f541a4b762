import { isRefusal, problemOf } from '@hecang/api-client/problem';

const PROOF_REFUSALS = ['TRADE_PASSWORD_WRONG', 'TRADING_LOCKED', 'DEVICE_SECRET_REVOKED'];

/** The sheet asks again after `badProof`, offers a retry after `unknown`, and closes on `refused`. */
export function tradeFailureOf(error: unknown): 'badProof' | 'refused' | 'unknown' {
  if (!isRefusal(error)) return 'unknown';
  return PROOF_REFUSALS.includes(problemOf(error)?.code ?? '') ? 'badProof' : 'refused';
}

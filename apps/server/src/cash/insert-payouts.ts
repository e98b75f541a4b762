import { insertTransfers } from '../payment/transfer.queries';
import type { Transaction } from '../platform/database/sql';
import type { DueWithdrawal } from './cash-move.queries';

/** Records the bank transfers that pay withdrawals, and answers with their ids. */
export function insertPayouts(
  tx: Transaction,
  now: Date,
  withdrawals: readonly DueWithdrawal[],
): Promise<string[]> {
  return insertTransfers(
    tx,
    now,
    withdrawals.map(({ id, ...payment }) => ({ ...payment, purpose: 'withdrawal', subjectId: id })),
  );
}

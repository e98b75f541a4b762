import type { CashMove } from '@hecang/domain/cash/cash.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

export type ScheduledWithdrawal = Pick<
  CashMove,
  'id' | 'userId' | 'amount' | 'arrivalDate' | 'createdAt'
>;

export function listScheduledWithdrawals(
  sql: Sql,
  userIds?: readonly string[],
): Promise<ScheduledWithdrawal[]> {
  return sql.rows(
    `SELECT id, user_id, amount, arrival_date, created_at FROM cash_moves
     WHERE status = 'scheduled' AND ${userIds ? 'user_id = ANY($1)' : '$1::bigint[] IS NULL'}`,
    [userIds],
  );
}

export async function saveArrivalDates(
  tx: Transaction,
  withdrawals: readonly ScheduledWithdrawal[],
): Promise<void> {
  await tx.run(
    `UPDATE cash_moves SET arrival_date = new.arrival_date
     FROM unnest($1::bigint[], $2::date[]) AS new (id, arrival_date) WHERE cash_moves.id = new.id`,
    columnsOf(withdrawals, ['id', 'arrivalDate']),
  );
}

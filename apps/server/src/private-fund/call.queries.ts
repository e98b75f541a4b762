import type { Call, CallRecord } from '@hecang/domain/private-fund/subscription.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import type { Sql, Transaction } from '../platform/database/sql';

export async function insertCall(
  tx: Transaction,
  calledAt: Date,
  call: CallRecord & { subscriptionId: string; staffId: string },
): Promise<void> {
  await tx.run(
    `INSERT INTO subscription_calls (subscription_id, staff_id, outcome, note, called_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [call.subscriptionId, call.staffId, call.outcome, call.note, calledAt],
  );
}

export function listCalls(
  sql: Sql,
  subscriptionId: string,
  cursor = ABOVE_ALL_IDS,
): Promise<Call[]> {
  return sql.rows(
    `SELECT made.id, outcome, note, called_at, staff.name AS staff_name
     FROM subscription_calls AS made JOIN staff ON staff.id = staff_id
     WHERE subscription_id = $1 AND made.id < $2 ORDER BY made.id DESC LIMIT $3`,
    [subscriptionId, cursor, PAGE_LIMIT],
  );
}

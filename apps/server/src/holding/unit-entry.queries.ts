import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { ReceivedDistribution } from '@hecang/domain/holding/holding.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import { KEY_FIELDS, OF_KEYS } from './holding.queries';
import type { HoldingKey, UnitEntry } from './holding.rules';

export type RecordedTrade = Pick<UnitEntry, keyof HoldingKey | 'date' | 'units'>;

export async function insertUnitEntries(
  tx: Transaction,
  entries: readonly UnitEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await tx.run(
    `INSERT INTO unit_entries (user_id, fund_code, portfolio_id, kind, date, confirm_date,
       units, cost, cash_flow, amount, rate, order_id)
     SELECT * FROM unnest($1::bigint[], $2::text[], $3::bigint[], $4::text[], $5::date[], $6::date[],
       $7::numeric[], $8::numeric[], $9::numeric[], $10::numeric[], $11::numeric[], $12::bigint[])`,
    [
      ...columnsOf(entries, [...KEY_FIELDS, 'kind', 'date', 'confirmDate']),
      ...columnsOf(entries, ['units', 'cost', 'cashFlow', 'amount', 'rate', 'orderId']),
    ],
  );
}

/** The confirmed buys and sales of these holdings whose trade date is `since` or later. */
export function findTradesSince(
  sql: Sql,
  keys: readonly HoldingKey[],
  since: BusinessDate,
): Promise<RecordedTrade[]> {
  return sql.rows(
    `SELECT key.*, date, units FROM unit_entries own ${OF_KEYS}
     WHERE date >= $4 AND order_id IS NOT NULL`,
    [...columnsOf(keys, KEY_FIELDS), since],
  );
}

export function listReceivedDistributions(
  sql: Sql,
  { userId, fundCode, portfolioId }: HoldingKey,
  before = ABOVE_ALL_IDS,
): Promise<ReceivedDistribution[]> {
  return sql.rows(
    `SELECT id, kind, date, confirm_date, rate, amount, units FROM unit_entries
     WHERE user_id = $1 AND fund_code = $2 AND portfolio_id IS NOT DISTINCT FROM $3
       AND order_id IS NULL AND id < $4
     ORDER BY id DESC LIMIT $5`,
    [userId, fundCode, portfolioId, before, PAGE_LIMIT],
  );
}

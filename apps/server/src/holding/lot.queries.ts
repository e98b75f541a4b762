import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import { KEY_FIELDS, OF_KEYS } from './holding.queries';
import type { HeldLot, HoldingKey } from './holding.rules';

/** Oldest first. */
export async function findLots(
  sql: Sql,
  keys: readonly HoldingKey[],
): Promise<Required<HeldLot>[]> {
  if (keys.length === 0) return [];
  return sql.rows(
    `SELECT own.* FROM lots own ${OF_KEYS} ORDER BY own.id`,
    columnsOf(keys, KEY_FIELDS),
  );
}

export async function insertLots(tx: Transaction, lots: readonly HeldLot[]): Promise<void> {
  if (lots.length === 0) return;
  await tx.run(
    `INSERT INTO lots (user_id, fund_code, portfolio_id, trade_date, confirm_date, units, cost)
     SELECT * FROM unnest($1::bigint[], $2::text[], $3::bigint[], $4::date[], $5::date[],
       $6::numeric[], $7::numeric[])`,
    columnsOf(lots, [...KEY_FIELDS, 'tradeDate', 'confirmDate', 'units', 'cost']),
  );
}

export async function updateLots(tx: Transaction, lots: readonly HeldLot[]): Promise<void> {
  if (lots.length === 0) return;
  await tx.run(
    `UPDATE lots SET units = new.units, cost = new.cost
     FROM unnest($1::bigint[], $2::text[], $3::bigint[], $4::numeric[], $5::numeric[])
       AS new (user_id, fund_code, id, units, cost)
     WHERE (lots.user_id, lots.fund_code, lots.id) = (new.user_id, new.fund_code, new.id)`,
    columnsOf(lots, ['userId', 'fundCode', 'id', 'units', 'cost']),
  );
}

export async function deleteLots(tx: Transaction, lots: readonly HeldLot[]): Promise<void> {
  if (lots.length === 0) return;
  await tx.run(
    `DELETE FROM lots WHERE (user_id, fund_code, id) IN (
       SELECT * FROM unnest($1::bigint[], $2::text[], $3::bigint[])
     )`,
    columnsOf(lots, ['userId', 'fundCode', 'id']),
  );
}

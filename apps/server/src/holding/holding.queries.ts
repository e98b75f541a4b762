import type { DividendMode } from '@hecang/domain/holding/holding.schema';
import type { Difference } from '../ledger/ledger.rules';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { HoldingKey, StoredHolding } from './holding.rules';

export const KEY_FIELDS = ['userId', 'fundCode', 'portfolioId'] as const;

const KEYS = `(SELECT DISTINCT * FROM unnest($1::bigint[], $2::text[], $3::bigint[])
  AS key (user_id, fund_code, portfolio_id)) AS key`;
const HAS_KEY = `own.user_id = key.user_id AND own.fund_code = key.fund_code
  AND own.portfolio_id IS NOT DISTINCT FROM key.portfolio_id`;

/** Narrows a table aliased `own` to the holdings whose `KEY_FIELDS` are $1 to $3. */
export const OF_KEYS = `JOIN ${KEYS} ON ${HAS_KEY}`;

/** As a plain join, a plan made before a large morning run would read the table for each chunk. */
export async function findHoldings(
  sql: Sql,
  keys: readonly HoldingKey[],
): Promise<StoredHolding[]> {
  if (keys.length === 0) return [];
  return sql.rows(
    `SELECT own.* FROM ${KEYS}, LATERAL (SELECT * FROM holdings own WHERE ${HAS_KEY} LIMIT 1) AS own`,
    columnsOf(keys, KEY_FIELDS),
  );
}

/** Those that were sold out are included. */
export function listHoldings(sql: Sql, userId: string): Promise<StoredHolding[]> {
  return sql.rows(
    'SELECT * FROM holdings WHERE user_id = $1 ORDER BY cost DESC, fund_code, portfolio_id',
    [userId],
  );
}

export async function upsertHoldings(
  tx: Transaction,
  holdings: readonly StoredHolding[],
): Promise<void> {
  if (holdings.length === 0) return;
  await tx.run(
    `INSERT INTO holdings (user_id, fund_code, portfolio_id, units, frozen_units, cost, cash_flow,
       held_dividends, distributed_through, income_carry)
     SELECT * FROM unnest($1::bigint[], $2::text[], $3::bigint[], $4::numeric[], $5::numeric[],
       $6::numeric[], $7::numeric[], $8::numeric[], $9::date[], $10::numeric[])
     ON CONFLICT (user_id, fund_code, coalesce(portfolio_id, 0)) DO UPDATE
     SET units = excluded.units, frozen_units = excluded.frozen_units, cost = excluded.cost,
       cash_flow = excluded.cash_flow, held_dividends = excluded.held_dividends,
       distributed_through = excluded.distributed_through, income_carry = excluded.income_carry`,
    [
      ...columnsOf(holdings, [...KEY_FIELDS, 'units', 'frozenUnits', 'cost', 'cashFlow']),
      ...columnsOf(holdings, ['heldDividends', 'distributedThrough', 'incomeCarry']),
    ],
  );
}

export async function updateDividendMode(
  sql: Sql,
  { userId, fundCode, portfolioId }: HoldingKey,
  mode: DividendMode,
): Promise<void> {
  await sql.run(
    `UPDATE holdings SET dividend_mode = $4
     WHERE user_id = $1 AND fund_code = $2 AND portfolio_id IS NOT DISTINCT FROM $3`,
    [userId, fundCode, portfolioId, mode],
  );
}

/** Holdings and lots, against the unit record. */
export function findHoldingDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `WITH held AS (
       SELECT user_id, fund_code, coalesce(portfolio_id, 0) AS portfolio, units, cost, cash_flow
       FROM holdings
     ), in_lots AS (
       SELECT user_id, fund_code, coalesce(portfolio_id, 0) AS portfolio,
         sum(units) AS units, sum(cost) AS cost
       FROM lots GROUP BY 1, 2, 3
     ), recorded AS (
       SELECT user_id, fund_code, coalesce(portfolio_id, 0) AS portfolio,
         sum(units) AS units, sum(cost) AS cost, sum(cash_flow) AS cash_flow
       FROM unit_entries GROUP BY 1, 2, 3
     )
     SELECT user_id, fund_code || ' ' || figure AS subject,
       coalesce(stored, 0.00) AS stored, coalesce(recomputed, 0.00) AS recomputed
     FROM held
     FULL JOIN in_lots USING (user_id, fund_code, portfolio)
     FULL JOIN recorded USING (user_id, fund_code, portfolio)
     CROSS JOIN LATERAL (VALUES
       ('units', held.units, recorded.units), ('cost', held.cost, recorded.cost),
       ('cash flow', held.cash_flow, recorded.cash_flow),
       ('units in lots', in_lots.units, recorded.units), ('cost in lots', in_lots.cost, recorded.cost)
     ) AS pair (figure, stored, recomputed)
     WHERE coalesce(stored, 0) <> coalesce(recomputed, 0)`,
  );
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { HoldingKey } from '../holding/holding.rules';
import type { NavKey } from '../market-import/nav-flag.queries';
import { columnsOf, type Sql } from '../platform/database/sql';

/** Investors by id, with both ends included. */
export interface IdRange {
  from: number;
  to: number;
}

/** Holdings with a dividend, a split or a day's income that is dated before $1 and not received. */
const HOLDINGS_DUE = `holdings, LATERAL (
    SELECT FROM distributions
    WHERE fund_code = holdings.fund_code AND date > distributed_through AND date < $1
    UNION ALL
    SELECT FROM money_yields
    WHERE fund_code = holdings.fund_code AND date = distributed_through + 1 AND date < $1
    LIMIT 1
  ) AS due`;

export function findInvestorIdRange(sql: Sql): Promise<IdRange> {
  return sql.one(
    'SELECT coalesce(min(user_id), 1)::int AS from, coalesce(max(user_id), 0)::int AS to FROM balances',
  );
}

export async function findInvestorsDue(
  sql: Sql,
  day: BusinessDate,
  { from, to }: IdRange,
): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT user_id FROM orders
     WHERE user_id BETWEEN $2 AND $3 AND status = 'submitted' AND confirm_date <= $1
     UNION
     SELECT user_id FROM ${HOLDINGS_DUE} WHERE user_id BETWEEN $2 AND $3`,
    [day, from, to],
  );
  return rows.map((row) => row.userId);
}

export function findHoldingsDue(
  sql: Sql,
  day: BusinessDate,
  userIds: readonly string[],
): Promise<HoldingKey[]> {
  return sql.rows(
    `SELECT user_id, fund_code, portfolio_id FROM ${HOLDINGS_DUE} WHERE user_id = ANY($2)`,
    [day, userIds],
  );
}

/** A flagged NAV counts as missing. */
export function findNavs(
  sql: Sql,
  keys: readonly NavKey[],
): Promise<(NavKey & { nav: Decimal })[]> {
  return sql.rows(
    `SELECT fund_code, date, nav FROM navs
     WHERE (fund_code, date) IN (SELECT * FROM unnest($1::text[], $2::date[])) AND NOT flagged`,
    columnsOf(keys, ['fundCode', 'date']),
  );
}

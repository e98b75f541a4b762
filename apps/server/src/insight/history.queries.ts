import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { HoldingKey } from '../holding/holding.rules';
import type { Sql } from '../platform/database/sql';
import { withoutPoint } from './fen';
import type { MoneyDay, NavSeries, UnitDay } from './history';

/** The business date that a ledger entry belongs to. */
export const ENTRY_DATE = `coalesce(value_date, (posted_at AT TIME ZONE INTERVAL '+08:00')::date)`;

/** From the day on which the investor first put money in, to today. */
export async function findLifetime(sql: Sql, userId: string, today: BusinessDate): Promise<Span> {
  const first = await sql.first<{ postedAt: string }>(
    'SELECT posted_at FROM ledger_entries WHERE user_id = $1 ORDER BY id LIMIT 1',
    [userId],
  );
  return { from: first ? dateOf(first.postedAt) : today, to: today };
}

export function listMoneyDays(sql: Sql, userId: string, { from, to }: Span): Promise<MoneyDay[]> {
  return sql.rows(
    `SELECT greatest(${ENTRY_DATE}, $2) AS date,
       coalesce(sum(amount) FILTER (WHERE kind = 'cardDebit'), 0.00) AS put_in,
       coalesce(sum(amount) FILTER (WHERE kind = 'cardCredit'), 0.00) AS taken_out,
       coalesce(sum(amount) FILTER (WHERE kind = 'cashIncome'), 0.00) AS cash_income,
       coalesce(sum(amount) FILTER (WHERE kind = 'depositInterest'), 0.00) AS deposit_interest
     FROM ledger_entries
     WHERE user_id = $1 AND kind IN ('cardDebit', 'cardCredit', 'cashIncome', 'depositInterest')
       AND ${ENTRY_DATE} <= $3
     GROUP BY 1 ORDER BY 1`,
    [userId, from, to],
  );
}

export function listUnitDays(
  sql: Sql,
  userId: string,
  fundCodes: readonly string[],
  { from, to }: Span,
): Promise<(UnitDay & HoldingKey)[]> {
  return sql.rows(
    `SELECT greatest(date, $3) AS date, user_id, fund_code, portfolio_id,
       sum(units) AS units, sum(cash_flow) AS cash_flow
     FROM unit_entries WHERE user_id = $1 AND fund_code = ANY($2) AND date <= $4
     GROUP BY 1, 2, 3, 4 ORDER BY 1`,
    [userId, fundCodes, from, to],
  );
}

/** Each series starts with the NAV in force on `from`. It travels as text, which parses fastest. */
export async function findNavSeries(
  sql: Sql,
  fundCodes: readonly string[],
  { from, to }: Span,
): Promise<Map<string, NavSeries>> {
  const rows = await sql.rows<Record<'code' | keyof NavSeries, string>>(
    `SELECT code, dates, navs FROM unnest($1::text[]) AS code, LATERAL (
       SELECT string_agg(date::text, ' ') AS dates, string_agg(nav::text, ' ') AS navs FROM (
         SELECT date, nav FROM navs
         WHERE fund_code = code AND NOT flagged AND date <= $3 AND date >= coalesce(
           (SELECT max(date) FROM navs WHERE fund_code = code AND NOT flagged AND date <= $2), $2)
         ORDER BY date
       ) AS ordered
     ) AS series WHERE dates IS NOT NULL`,
    [fundCodes, from, to],
  );
  return new Map(
    rows.map(({ code, dates, navs }) => [
      code,
      { dates: dates.split(' '), navs: BigInt64Array.from(navs.split(' '), withoutPoint) },
    ]),
  );
}

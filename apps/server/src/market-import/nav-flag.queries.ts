import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { MAX_GAP_DAYS } from '@hecang/domain/fund/total-return.rules';
import type { NavMove } from '@hecang/domain/market-import/import-report.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { Span } from './series/day-set';

const MAX_DAILY_MOVE = '0.25';

export interface NavKey {
  fundCode: string;
  date: BusinessDate;
}

/**
 * The NAVs in these spans that moved too far, with no distribution to explain it. A move across a
 * gap in the history is not a day's move.
 */
export function listJumps(sql: Sql, spans: Span[]): Promise<NavMove[]> {
  return sql.rows(
    `SELECT span.code AS fund_code, move.date, nav, previous_nav
     FROM unnest($1::text[], $2::date[], $3::date[]) AS span (code, first, last), LATERAL (
       SELECT date, nav, lag(nav) OVER days AS previous_nav, lag(date) OVER days AS previous_date
       FROM navs WHERE fund_code = span.code AND date BETWEEN first - $5::integer AND last
       WINDOW days AS (ORDER BY date)
     ) AS move
     WHERE abs(nav - previous_nav) > previous_nav * $4
       AND move.date >= first AND move.date - previous_date <= $5
       AND NOT EXISTS (
         SELECT FROM distributions
         WHERE fund_code = span.code AND date > previous_date AND date <= move.date
       )
     ORDER BY 1, 2`,
    [...columnsOf(spans, ['code', 'first', 'last']), MAX_DAILY_MOVE, MAX_GAP_DAYS],
  );
}

export function listFlaggedDays(sql: Sql, codes: string[]): Promise<NavKey[]> {
  return sql.rows('SELECT fund_code, date FROM navs WHERE flagged AND fund_code = ANY($1)', [
    codes,
  ]);
}

export async function setFlagged(tx: Transaction, navs: NavKey[], flagged: boolean): Promise<void> {
  if (navs.length === 0) return;
  await tx.run(
    `UPDATE navs SET flagged = $3 FROM unnest($1::text[], $2::date[]) AS given (code, date)
     WHERE fund_code = given.code AND navs.date = given.date`,
    [...columnsOf(navs, ['fundCode', 'date']), flagged],
  );
}

import type { NavKey } from '../market-import/nav-flag.queries';
import { columnsOf, type Sql } from '../platform/database/sql';

/** Of the given days, those that some holding is past, and whose record up to then meets `test`. */
const settledDays =
  (test: string) =>
  (sql: Sql, days: readonly NavKey[]): Promise<NavKey[]> =>
    sql.rows(
      `SELECT * FROM unnest($1::text[], $2::date[]) AS given (fund_code, date)
       WHERE EXISTS (
         SELECT FROM holdings
         WHERE fund_code = given.fund_code AND distributed_through >= given.date AND (
           SELECT ${test} FROM unit_entries
           WHERE user_id = holdings.user_id AND fund_code = holdings.fund_code
             AND portfolio_id IS NOT DISTINCT FROM holdings.portfolio_id AND date <= given.date
         )
       )
       ORDER BY 1, 2`,
      columnsOf(days, ['fundCode', 'date']),
    );

/** History from before anybody held the fund stays open to change. */
export const listDistributedDays = settledDays(
  'sum(units) FILTER (WHERE date < given.date) > 0 OR bool_or(date = given.date AND order_id IS NULL)',
);

export const listReinvestedDays = settledDays(
  "bool_or(date = given.date AND kind = 'dividend' AND units > 0)",
);

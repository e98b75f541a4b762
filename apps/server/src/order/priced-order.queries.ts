import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { NavKey } from '../market-import/nav-flag.queries';
import { columnsOf, type Sql } from '../platform/database/sql';

export function listOrdersPricedBy(
  sql: Sql,
  navs: readonly NavKey[],
  limit: number,
): Promise<{ id: string; fundCode: string; tradeDate: BusinessDate; total: number }[]> {
  return sql.rows(
    `SELECT id, fund_code, trade_date, (count(*) OVER ())::integer AS total FROM orders
     WHERE nav IS NOT NULL
       AND (fund_code, trade_date) IN (SELECT * FROM unnest($1::text[], $2::date[]))
     ORDER BY id LIMIT $3`,
    [...columnsOf(navs, ['fundCode', 'date']), limit],
  );
}

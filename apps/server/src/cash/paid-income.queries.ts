import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { NavKey } from '../market-import/nav-flag.queries';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

export async function markDaysPaid(
  tx: Transaction,
  fundCode: string,
  dates: readonly BusinessDate[],
): Promise<void> {
  await tx.run(
    `INSERT INTO cash_income_days (fund_code, date)
     SELECT $1, date FROM unnest($2::date[]) AS date ORDER BY date ON CONFLICT DO NOTHING`,
    [fundCode, [...new Set(dates)]],
  );
}

export function listPaidDays(sql: Sql, days: readonly NavKey[]): Promise<NavKey[]> {
  return sql.rows(
    `SELECT fund_code, date FROM cash_income_days
     WHERE (fund_code, date) IN (SELECT * FROM unnest($1::text[], $2::date[])) ORDER BY date`,
    columnsOf(days, ['fundCode', 'date']),
  );
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashYield } from '@hecang/domain/cash/cash-yield.schema';
import type { Sql } from '../platform/database/sql';

const YIELDS = 'SELECT date, income_per_10k, seven_day_yield FROM money_yields';

/** Newest first. */
export function listLatestYields(
  sql: Sql,
  fundCode: string,
  today: BusinessDate,
  limit: number,
): Promise<CashYield[]> {
  return sql.rows(`${YIELDS} WHERE fund_code = $1 AND date <= $2 ORDER BY date DESC LIMIT $3`, [
    fundCode,
    today,
    limit,
  ]);
}

/** Oldest first, with both ends included. */
export function listYields(
  sql: Sql,
  fundCode: string,
  from: BusinessDate,
  to: BusinessDate,
): Promise<CashYield[]> {
  return sql.rows(`${YIELDS} WHERE fund_code = $1 AND date BETWEEN $2 AND $3 ORDER BY date`, [
    fundCode,
    from,
    to,
  ]);
}

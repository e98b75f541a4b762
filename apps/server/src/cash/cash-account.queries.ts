import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashAccount } from '@hecang/domain/cash/cash.schema';
import type { Sql } from '../platform/database/sql';

export type CashFigures = Pick<
  CashAccount,
  'balance' | 'frozen' | 'yesterdayIncome' | 'totalIncome'
>;

/** All zero for somebody who has no account, or has never had a day's accrual. */
export function findCashFigures(
  sql: Sql,
  userId: string,
  today: BusinessDate,
): Promise<CashFigures> {
  return sql.one(
    `SELECT coalesce(cash, 0.00) AS balance, coalesce(frozen, 0.00) AS frozen,
       coalesce(total_income, 0.00) AS total_income,
       CASE WHEN accrued_through IS NULL THEN 0.00
         WHEN accrued_through = $2::date - 1 THEN last_income END AS yesterday_income
     FROM (SELECT $1::bigint AS user_id) AS investor
     LEFT JOIN balances USING (user_id) LEFT JOIN cash_accruals USING (user_id)`,
    [userId, today],
  );
}

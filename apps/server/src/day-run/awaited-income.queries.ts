import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { AwaitedIncome } from '@hecang/domain/staff/overview.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

type IncomeGap = Omit<AwaitedIncome, 'fundName'>;

/** The days before `runDate` that cash accounts and money-fund holdings cannot get past. */
export function findIncomeGaps(
  sql: Sql,
  cashFundCode: string,
  runDate: BusinessDate,
): Promise<IncomeGap[]> {
  return sql.rows(
    `SELECT fund_code, date, count(DISTINCT user_id)::int AS investor_count
     FROM (
       SELECT user_id, fund_code, distributed_through + 1 AS date
       FROM holdings JOIN funds ON code = fund_code WHERE type = 'money' AND units > 0
       UNION ALL
       SELECT user_id, $1, accrued_through + 1 FROM cash_accruals
     ) AS next_day
     LEFT JOIN money_yields USING (fund_code, date)
     WHERE date < $2 AND income_per_10k IS NULL GROUP BY fund_code, date`,
    [cashFundCode, runDate],
  );
}

export async function replaceAwaitedIncomes(
  tx: Transaction,
  gaps: readonly IncomeGap[],
): Promise<void> {
  await tx.run('DELETE FROM awaited_incomes');
  await tx.run(
    `INSERT INTO awaited_incomes (fund_code, date, investor_count)
     SELECT * FROM unnest($1::text[], $2::date[], $3::int[])`,
    columnsOf(gaps, ['fundCode', 'date', 'investorCount']),
  );
}

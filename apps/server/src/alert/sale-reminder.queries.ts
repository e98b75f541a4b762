import type { ReminderRequest, SaleReminder } from '@hecang/domain/alert/alert.schema';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql, Transaction } from '../platform/database/sql';
import type { OwnFund } from './alert.queries';

export interface DueSaleReminder extends SaleReminder {
  userId: string;
  /** Held, and not promised to another sale. */
  unitsLeft: Decimal;
  splitRatios: Decimal[];
}

export function listSaleReminders(sql: Sql, userId: string): Promise<SaleReminder[]> {
  return sql.rows(
    `SELECT sale_reminders.*, name AS fund_name FROM sale_reminders JOIN funds ON code = fund_code
     WHERE user_id = $1 ORDER BY trade_date, fund_code`,
    [userId],
  );
}

export async function upsertSaleReminder(
  sql: Sql,
  { userId, fundCode }: OwnFund,
  { tradeDate, units, destination, targetFundCode }: ReminderRequest,
  today: BusinessDate,
): Promise<void> {
  await sql.run(
    `INSERT INTO sale_reminders
       (user_id, fund_code, trade_date, units, destination, target_fund_code, set_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, fund_code) DO UPDATE
     SET trade_date = $3, units = $4, destination = $5, target_fund_code = $6, set_on = $7`,
    [userId, fundCode, tradeDate, units, destination, targetFundCode, today],
  );
}

export async function deleteSaleReminder(sql: Sql, { userId, fundCode }: OwnFund): Promise<void> {
  await sql.run('DELETE FROM sale_reminders WHERE user_id = $1 AND fund_code = $2', [
    userId,
    fundCode,
  ]);
}

export async function listInvestorsToRemind(sql: Sql, date: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    'SELECT DISTINCT user_id FROM sale_reminders WHERE trade_date <= $1',
    [date],
  );
  return rows.map((row) => row.userId);
}

export function takeDueSaleReminders(
  tx: Transaction,
  date: BusinessDate,
  userIds: readonly string[],
): Promise<DueSaleReminder[]> {
  return tx.rows(
    `WITH due AS (
       DELETE FROM sale_reminders WHERE trade_date <= $1 AND user_id = ANY($2) RETURNING *
     )
     SELECT due.*, name AS fund_name, holdings.units - frozen_units AS units_left, ARRAY(
         SELECT rate::text FROM unit_entries entry
         WHERE (entry.user_id, entry.fund_code) = (due.user_id, due.fund_code) AND kind = 'split'
           AND order_id IS NULL AND entry.portfolio_id IS NULL AND confirm_date > set_on
       ) AS split_ratios
     FROM due JOIN holdings USING (user_id, fund_code) JOIN funds ON code = fund_code
     WHERE portfolio_id IS NULL`,
    [date, userIds],
  );
}

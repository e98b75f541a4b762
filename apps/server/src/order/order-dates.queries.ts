import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { OrderDates, OrderRoute } from '@hecang/domain/order/order-dates.rules';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { FundOrder } from './fund-order';

export type DatedOrder = Pick<FundOrder, 'id' | 'userId' | 'status' | 'name'> &
  OrderDates &
  OrderRoute;

/** Orders whose remaining dates span one of the days in $1. A conversion's sale stands for both legs. */
const SPANNING = `(orders.status = 'submitted'
    OR orders.status = 'confirmed' AND destination = 'bank' AND bank_status IS NULL)
  AND funded_by IS NULL AND daterange(trade_date, settle_date, '[]') @> ANY($1::date[])`;

export async function listOwnersOfOrdersSpanning(
  sql: Sql,
  days: readonly BusinessDate[],
): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT user_id FROM orders WHERE ${SPANNING} ORDER BY user_id`,
    [days],
  );
  return rows.map((row) => row.userId);
}

export function listOrdersSpanning(
  sql: Sql,
  days: readonly BusinessDate[],
  userIds: readonly string[],
): Promise<DatedOrder[]> {
  return sql.rows(
    `SELECT id, user_id, orders.status, name, trade_date, confirm_date, settle_date,
       json_build_object('type', type, 'confirmLag', confirm_lag) AS fund,
       (SELECT json_build_object('confirmLag', confirm_lag) FROM funds
        WHERE code = coalesce(target_fund_code, fund_code)) AS target,
       destination IS NOT DISTINCT FROM 'bank' AS to_bank
     FROM orders JOIN funds ON code = fund_code
     WHERE ${SPANNING} AND user_id = ANY($2)
     ORDER BY id`,
    [days, userIds],
  );
}

export async function saveOrderDates(
  tx: Transaction,
  orders: readonly DatedOrder[],
): Promise<void> {
  await tx.run(
    `UPDATE orders SET trade_date = new.trade_date, confirm_date = new.confirm_date,
       settle_date = new.settle_date, reason = NULL
     FROM unnest($1::bigint[], $2::date[], $3::date[], $4::date[])
       AS new (id, trade_date, confirm_date, settle_date)
     WHERE orders.id = new.id OR funded_by = new.id`,
    columnsOf(orders, ['id', 'tradeDate', 'confirmDate', 'settleDate']),
  );
}

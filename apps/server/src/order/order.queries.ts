import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { FundOrder, OrderDraft } from './fund-order';

export interface DayPurchase {
  userId: string;
  fundCode: string;
  amount: Decimal;
}

const FUND_ORDERS = `SELECT id, user_id, kind, side, status, fund_code, portfolio_id, parent_id,
    funded_by, source, destination, card_id, bank_status, amount, units, fee, fee_rate, nav,
    sold_lots, reason, trade_date, confirm_date, settle_date, finished_at,
    (SELECT name FROM funds WHERE code = fund_code)
  FROM orders`;

/** Answers with the drafts and the id that each was given. */
export async function insertOrders(
  tx: Transaction,
  createdAt: Date,
  drafts: readonly OrderDraft[],
): Promise<Map<OrderDraft, string>> {
  if (drafts.length === 0) return new Map();
  const rows = await tx.rows<{ id: string }>(
    `INSERT INTO orders (user_id, kind, side, fund_code, portfolio_id, parent_id, funded_by,
       target_fund_code, source, destination, card_id, bank_status,
       amount, estimated_amount, units, fee_rate, standard_fee_rate,
       trade_date, confirm_date, settle_date, fee, risk_confirmed, created_at)
     SELECT *, $23 FROM unnest(
       $1::bigint[], $2::text[], $3::text[], $4::text[], $5::bigint[], $6::bigint[], $7::bigint[],
       $8::text[], $9::text[], $10::text[], $11::bigint[], $12::text[],
       $13::numeric[], $14::numeric[], $15::numeric[], $16::numeric[], $17::numeric[],
       $18::date[], $19::date[], $20::date[], $21::numeric[], $22::boolean[])
     RETURNING id`,
    [
      ...columnsOf(drafts, ['userId', 'kind', 'side', 'fundCode']),
      ...columnsOf(drafts, ['portfolioId', 'parentId', 'fundedBy']),
      ...columnsOf(drafts, ['targetFundCode', 'source', 'destination', 'cardId', 'bankStatus']),
      ...columnsOf(drafts, ['amount', 'estimatedAmount', 'units', 'feeRate', 'standardFeeRate']),
      ...columnsOf(drafts, ['tradeDate', 'confirmDate', 'settleDate']),
      drafts.map((draft) => draft.fee ?? '0'),
      drafts.map((draft) => draft.riskConfirmed ?? false),
      createdAt,
    ],
  );
  return new Map(rows.map(({ id }, index) => [drafts[index] as OrderDraft, id]));
}

export async function updateOrders(tx: Transaction, orders: readonly FundOrder[]): Promise<void> {
  await tx.run(
    `UPDATE orders SET status = new.status, bank_status = new.bank_status, reason = new.reason,
       amount = new.amount, units = new.units, fee = new.fee, nav = new.nav,
       confirm_date = new.confirm_date, settle_date = new.settle_date,
       finished_at = new.finished_at, sold_lots = new.sold_lots
     FROM unnest($1::bigint[], $2::text[], $3::text[], $4::text[], $5::numeric[], $6::numeric[],
       $7::numeric[], $8::numeric[], $9::date[], $10::date[], $11::timestamptz[], $12::jsonb[])
       AS new (id, status, bank_status, reason, amount, units, fee, nav,
         confirm_date, settle_date, finished_at, sold_lots)
     WHERE orders.id = new.id`,
    [
      ...columnsOf(orders, ['id', 'status', 'bankStatus', 'reason', 'amount', 'units', 'fee']),
      ...columnsOf(orders, ['nav', 'confirmDate', 'settleDate', 'finishedAt']),
      orders.map(({ soldLots }) => soldLots && JSON.stringify(soldLots)),
    ],
  );
}

export function findFundOrders(sql: Sql, ids: readonly string[]): Promise<FundOrder[]> {
  return sql.rows(`${FUND_ORDERS} WHERE id = ANY($1) AND kind <> 'term' ORDER BY id`, [ids]);
}

/** In the order in which they apply. */
export function findSubmittedOrders(sql: Sql, userIds: readonly string[]): Promise<FundOrder[]> {
  return sql.rows(
    `${FUND_ORDERS} WHERE user_id = ANY($1) AND status = 'submitted' ORDER BY trade_date, id`,
    [userIds],
  );
}

/** Confirmed sales whose money should have left for the bank by $1. */
const PAYABLE =
  "status = 'confirmed' AND destination = 'bank' AND bank_status IS NULL AND settle_date <= $1";

export async function listPayees(sql: Sql, date: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT user_id FROM orders WHERE ${PAYABLE}`,
    [date],
  );
  return rows.map((row) => row.userId);
}

export function findPayableOrders(
  sql: Sql,
  date: BusinessDate,
  userIds: readonly string[],
): Promise<FundOrder[]> {
  return sql.rows(`${FUND_ORDERS} WHERE ${PAYABLE} AND user_id = ANY($2)`, [date, userIds]);
}

/** The buys that count against daily caps on a trade date that has not closed yet. */
export async function findDayPurchases(
  sql: Sql,
  userIds: readonly string[],
  fundCodes: readonly string[],
  tradeDate: BusinessDate,
): Promise<DayPurchase[]> {
  if (fundCodes.length === 0) return [];
  return sql.rows(
    `SELECT user_id, fund_code, coalesce(amount, estimated_amount, 0) AS amount FROM orders
     WHERE user_id = ANY($1) AND fund_code = ANY($2) AND trade_date = $3
       AND status = 'submitted' AND side = 'buy'`,
    [userIds, fundCodes, tradeDate],
  );
}

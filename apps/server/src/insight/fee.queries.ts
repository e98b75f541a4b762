import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FeeKind } from '@hecang/domain/insight/fee-bill.schema';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql } from '../platform/database/sql';

export interface ChargedOrder {
  kind: FeeKind;
  fundCode: string;
  fundName: string;
  amount: Decimal;
  fee: Decimal;
  /** Null for a sale. */
  standardFeeRate: Decimal | null;
}

/** The buying leg of a conversion is stored as a buy, and the investor knows it as a conversion. */
export const KIND_OF_TRADE = `CASE WHEN orders.kind = 'buy' AND source = 'fund' THEN 'convert'
  ELSE orders.kind END`;

/** A fee belongs to its order's trade date, as it does in profits. */
const CHARGED = `user_id = $1 AND orders.status IN ('confirmed', 'settled')
  AND trade_date BETWEEN $2 AND $3`;

export function listChargedOrders(
  sql: Sql,
  userId: string,
  { from, to }: Span,
): Promise<ChargedOrder[]> {
  return sql.rows(
    `SELECT ${KIND_OF_TRADE} AS kind, fund_code, name AS fund_name, amount, fee,
       orders.standard_fee_rate
     FROM orders JOIN funds ON code = fund_code WHERE ${CHARGED}`,
    [userId, from, to],
  );
}

export async function findDailyFees(
  sql: Sql,
  userId: string,
  { from, to }: Span,
): Promise<Map<BusinessDate, Decimal>> {
  const days = await sql.rows<{ tradeDate: BusinessDate; fee: Decimal }>(
    `SELECT trade_date, sum(fee) AS fee FROM orders WHERE ${CHARGED} GROUP BY trade_date`,
    [userId, from, to],
  );
  return new Map(days.map(({ tradeDate, fee }) => [tradeDate, fee]));
}

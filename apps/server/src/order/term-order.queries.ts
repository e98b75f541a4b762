import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Transaction } from '../platform/database/sql';

export interface NewTermOrder {
  userId: string;
  productName: string;
  amount: Decimal;
  maturityDate: BusinessDate;
  riskConfirmed?: boolean;
}

/** Lists a deposit among the investor's orders. The deposit itself moves the money. */
export async function insertTermOrder(
  tx: Transaction,
  createdAt: Date,
  { userId, productName, amount, maturityDate, riskConfirmed = false }: NewTermOrder,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO orders (user_id, kind, side, status, product_name, source, destination, amount,
       risk_confirmed, trade_date, confirm_date, settle_date, created_at)
     VALUES ($1, 'term', 'buy', 'confirmed', $2, 'cash', 'cash', $3, $4, $5, $5, $6, $7)
     RETURNING id`,
    [userId, productName, amount, riskConfirmed, dateOf(createdAt), maturityDate, createdAt],
  );
  return id;
}

export async function settleTermOrders(
  tx: Transaction,
  settledAt: Date,
  orderIds: readonly string[],
): Promise<void> {
  await tx.run(
    `UPDATE orders SET status = 'settled', finished_at = $2
     WHERE id = ANY($1) AND kind = 'term' AND status = 'confirmed'`,
    [orderIds, settledAt],
  );
}

import type { Page } from '@hecang/domain/api/page.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import type { Overpayment } from '@hecang/domain/staff/overview.schema';
import type { HoldingKey } from '../holding/holding.rules';
import { PAGE_LIMIT, pageById } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

/** Units that a late reverse split should have taken, and that were sold already. */
export type Oversale = HoldingKey & Pick<Overpayment, 'splitDate' | 'units'>;

/** Each is put down to its holding's latest sale, so call it before the run confirms any more. */
export async function insertOverpayments(
  tx: Transaction,
  oversales: readonly Oversale[],
): Promise<void> {
  if (oversales.length === 0) return;
  await tx.run(
    `INSERT INTO overpayments (user_id, fund_code, split_date, units, order_id)
     SELECT user_id, fund_code, split_date, units, (
       SELECT max(id) FROM orders
       WHERE user_id = oversale.user_id AND fund_code = oversale.fund_code AND side = 'sell'
         AND portfolio_id IS NOT DISTINCT FROM oversale.portfolio_id AND nav IS NOT NULL
     )
     FROM unnest($1::bigint[], $2::text[], $3::bigint[], $4::date[], $5::numeric[])
       AS oversale (user_id, fund_code, portfolio_id, split_date, units)`,
    columnsOf(oversales, ['userId', 'fundCode', 'portfolioId', 'splitDate', 'units']),
  );
}

export async function listOpenOverpayments(sql: Sql, cursor = '0'): Promise<Page<Overpayment>> {
  const rows = await sql.rows<Omit<Overpayment, 'amount'> & { nav: Decimal }>(
    `SELECT id, user_id, order_id, fund_code, split_date, units,
       (SELECT name FROM funds WHERE code = fund_code) AS fund_name,
       (SELECT nav FROM orders WHERE id = order_id)
     FROM overpayments WHERE NOT closed AND id > $1 ORDER BY id LIMIT $2`,
    [cursor, PAGE_LIMIT],
  );
  return pageById(rows.map((row) => ({ ...row, amount: valueOfUnits(row.units, row.nav) })));
}

export function closeOverpayment(
  sql: Sql,
  id: string,
): Promise<Pick<Overpayment, 'userId' | 'orderId'> | undefined> {
  return sql.first(
    'UPDATE overpayments SET closed = true WHERE id = $1 AND NOT closed RETURNING user_id, order_id',
    [id],
  );
}

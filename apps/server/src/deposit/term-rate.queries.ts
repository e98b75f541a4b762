import { TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import type { SaveTermRatesRequest, TermRate } from '@hecang/domain/deposit/term-rate.schema';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

export function listTermRates(sql: Sql): Promise<TermRate[]> {
  return sql.rows(
    `SELECT from_days, coalesce(lead(from_days) OVER (ORDER BY from_days) - 1, $1) AS to_days, rate
     FROM term_rates ORDER BY from_days`,
    [TERM_PRODUCT.maxDays],
  );
}

export async function replaceTermRates(
  tx: Transaction,
  bands: SaveTermRatesRequest['bands'],
): Promise<void> {
  // Two saves at once would otherwise leave a mixture of both. Reads are not held up.
  await tx.run('LOCK term_rates IN EXCLUSIVE MODE');
  await tx.run('DELETE FROM term_rates');
  await tx.run(
    'INSERT INTO term_rates (from_days, rate) SELECT * FROM unnest($1::int[], $2::numeric[])',
    columnsOf(bands, ['fromDays', 'rate']),
  );
}

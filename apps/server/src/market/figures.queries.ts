import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Transaction } from '../platform/database/sql';
import type { TypeFigures } from './figures.rules';

/** False when the stored figures already stand on this data. Holds off other refreshes till commit. */
export async function claimFigures(tx: Transaction, today: BusinessDate): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE figures_basis SET market_version = latest.version, date = $1
     FROM market_version AS latest
     WHERE (market_version, date) IS DISTINCT FROM (latest.version, $1)`,
    [today],
  );
  return changed > 0;
}

export async function replaceFigures(tx: Transaction, types: TypeFigures[]): Promise<void> {
  await tx.run('DELETE FROM fund_figures');
  await tx.run('DELETE FROM type_figures');
  for (const { type, averageReturns, rankedCounts, funds } of types) {
    await tx.run(
      'INSERT INTO type_figures (type, average_returns, ranked_counts) VALUES ($1, $2, $3)',
      [type, averageReturns, rankedCounts],
    );
    await tx.run(
      `INSERT INTO fund_figures (fund_code, returns, ranks, rating, max_drawdown, volatility)
       SELECT * FROM json_to_recordset($1) AS figures ("fundCode" text, returns numeric[],
         ranks integer[], rating smallint, "maxDrawdown" numeric, volatility numeric)`,
      [JSON.stringify(funds)],
    );
  }
}

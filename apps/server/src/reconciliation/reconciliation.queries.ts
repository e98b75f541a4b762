import type { Reconciliation } from '@hecang/domain/staff/overview.schema';
import type { Difference } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

const DIFFERENCES_KEPT = 50;

export async function insertReconciliation(
  sql: Sql,
  ranAt: Date,
  differences: readonly Difference[],
): Promise<void> {
  await sql.run(
    'INSERT INTO reconciliations (ran_at, difference_count, differences) VALUES ($1, $2, $3)',
    [ranAt, differences.length, JSON.stringify(differences.slice(0, DIFFERENCES_KEPT))],
  );
}

export function findLatestReconciliation(sql: Sql): Promise<Reconciliation | undefined> {
  return sql.first(
    'SELECT ran_at, difference_count, differences FROM reconciliations ORDER BY id DESC LIMIT 1',
  );
}

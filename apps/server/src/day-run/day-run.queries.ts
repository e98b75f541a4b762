import type { Sql } from '../platform/database/sql';
import type { DayRun, FinishedRun } from './day-run.rules';

/** The last finished run of each kind, oldest first. */
export function listLatestRuns(sql: Sql): Promise<FinishedRun[]> {
  return sql.rows(
    `SELECT latest.* FROM unnest(ARRAY['morning', 'close']) AS wanted, LATERAL (
       SELECT kind, date, market_version FROM day_runs
       WHERE kind = wanted AND finished_at IS NOT NULL ORDER BY date DESC LIMIT 1
     ) AS latest
     ORDER BY date, kind = 'close'`,
  );
}

export async function recordStart(sql: Sql, run: DayRun, at: Date): Promise<void> {
  await sql.run(
    `INSERT INTO day_runs (kind, date, started_at) VALUES ($1, $2, $3)
     ON CONFLICT (kind, date) DO UPDATE SET started_at = excluded.started_at`,
    [run.kind, run.date, at],
  );
}

export async function recordFailure(sql: Sql, run: DayRun, step: string): Promise<void> {
  await sql.run('UPDATE day_runs SET failed_step = $3 WHERE kind = $1 AND date = $2', [
    run.kind,
    run.date,
    step,
  ]);
}

export async function recordFinish(sql: Sql, run: FinishedRun, at: Date): Promise<void> {
  await sql.run(
    `UPDATE day_runs SET finished_at = $3, market_version = $4, failed_step = NULL
     WHERE kind = $1 AND date = $2`,
    [run.kind, run.date, at, run.marketVersion],
  );
}

import type { Sql } from './database/sql';

const SILENCE = '20 seconds';

export async function insertJobs(
  sql: Sql,
  name: string,
  payloads: readonly unknown[],
): Promise<void> {
  if (payloads.length === 0) return;
  await sql.run(
    'SELECT count(graphile_worker.add_job($1, payload)) FROM json_array_elements($2) AS payload',
    [name, JSON.stringify(payloads)],
  );
}

export async function reportAlive(sql: Sql, workerId: string): Promise<void> {
  await sql.run(
    'INSERT INTO outbox_workers (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET seen_at = now()',
    [workerId],
  );
}

/** The queue itself would keep the jobs of a killed worker locked for four hours. */
export async function freeAbandonedJobs(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM outbox_workers WHERE seen_at < now() - $1::interval', [SILENCE]);
  await sql.run(
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval AND locked_by NOT IN (SELECT id FROM outbox_workers)
     HAVING count(*) > 0`,
    [SILENCE],
  );
}

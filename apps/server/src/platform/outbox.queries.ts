import type { Sql } from './database/sql';

/** A job whose server has been silent for this long goes to another. */
const LEASE = '20 seconds';

export interface Job {
  id: string;
  name: string;
  payload: unknown;
  attempts: number;
}

export async function insertJobs(
  sql: Sql,
  name: string,
  payloads: readonly unknown[],
): Promise<void> {
  if (payloads.length === 0) return;
  await sql.run(
    'INSERT INTO outbox_jobs (name, payload) SELECT $1, * FROM json_array_elements($2)',
    [name, JSON.stringify(payloads)],
  );
}

export function leaseNextJob(sql: Sql, names: readonly string[]): Promise<Job | undefined> {
  return sql.first(
    `UPDATE outbox_jobs SET attempts = attempts + 1, run_at = now() + $2::interval
     WHERE id = (
       SELECT id FROM outbox_jobs WHERE run_at <= now() AND name = ANY($1)
       ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, name, payload, attempts`,
    [names, LEASE],
  );
}

export async function postponeJob(sql: Sql, id: string, interval = LEASE): Promise<void> {
  await sql.run('UPDATE outbox_jobs SET run_at = now() + $2::interval WHERE id = $1', [
    id,
    interval,
  ]);
}

export async function deleteJob(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM outbox_jobs WHERE id = $1', [id]);
}

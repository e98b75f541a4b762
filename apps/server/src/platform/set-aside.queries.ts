import type { Sql } from './database/sql';

/** Answers false when the investor was set aside from this work already. */
export async function insertSetAside(sql: Sql, userId: string, work: string): Promise<boolean> {
  const added = await sql.run(
    'INSERT INTO investors_set_aside (user_id, work) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, work],
  );
  return added > 0;
}

export async function clearSetAside(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM investors_set_aside');
}

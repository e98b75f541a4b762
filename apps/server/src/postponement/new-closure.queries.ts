import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql } from '../platform/database/sql';

/** By then every server has heard of a closure, and no request that missed it is still running. */
const SPREADING_TIME = '1 minute';

export async function listNewClosures(sql: Sql): Promise<BusinessDate[]> {
  const rows = await sql.rows<{ date: BusinessDate }>('SELECT date FROM new_closures');
  return rows.map((row) => row.date);
}

export async function forgetNewClosures(sql: Sql, dates: readonly BusinessDate[]): Promise<void> {
  await sql.run(
    'DELETE FROM new_closures WHERE date = ANY($1) AND added_at < now() - $2::interval',
    [dates, SPREADING_TIME],
  );
}

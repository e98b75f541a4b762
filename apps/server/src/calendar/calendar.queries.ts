import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Closure } from '@hecang/domain/calendar/calendar.schema';
import { columnsOf, type Sql } from '../platform/database/sql';

export function listClosures(sql: Sql): Promise<Closure[]> {
  return sql.rows('SELECT date, name FROM closures ORDER BY date');
}

/** From that of `since`, the first year that has no closure although a later one does. */
export function findSkippedYear(
  sql: Sql,
  since: BusinessDate,
): Promise<{ year: number } | undefined> {
  return sql.first(
    `WITH known AS (SELECT extract(year FROM date)::int AS year FROM closures)
     SELECT generate_series(extract(year FROM $1::date)::int, max(year)) AS year FROM known
     EXCEPT SELECT year FROM known ORDER BY year LIMIT 1`,
    [since],
  );
}

export function upsertClosures(sql: Sql, closures: readonly Closure[]): Promise<number> {
  return sql.run(
    `INSERT INTO closures (date, name)
     SELECT DISTINCT ON (date) * FROM unnest($1::date[], $2::text[]) AS given (date, name)
     ON CONFLICT (date) DO UPDATE SET name = excluded.name WHERE closures.name <> excluded.name`,
    columnsOf(closures, ['date', 'name']),
  );
}

export function deleteClosures(sql: Sql, dates: readonly BusinessDate[]): Promise<number> {
  return sql.run('DELETE FROM closures WHERE date = ANY($1)', [dates]);
}

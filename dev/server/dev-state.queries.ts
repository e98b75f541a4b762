import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Database } from '@hecang/server/platform/database/database';
import type { Sql } from '@hecang/server/platform/database/sql';

export const DEMO_SIZES = ['full', 'small'] as const;
export type DemoSize = (typeof DEMO_SIZES)[number];

/** All that is needed to go on publishing the same market. `origin` is the day it was seeded for. */
export type MarketDescription =
  { kind: 'demo'; size: DemoSize; origin: BusinessDate } | { kind: 'replay'; folder: string };

export interface DevState {
  now: string;
  market: MarketDescription;
}

/** For the moments before a server exists. */
export async function withDatabase<Result>(
  databaseUrl: string,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const db = new Database({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 1 });
  try {
    return await work(db);
  } finally {
    await db.onApplicationShutdown();
  }
}

/** A seed creates `dev.state` first and fills it last. A `foreign` database was never ours. */
export async function readSeedStatus(
  sql: Sql,
): Promise<'empty' | 'interrupted' | 'seeded' | 'foreign'> {
  const { begun, used } = await sql.one<{ begun: boolean; used: boolean }>(
    `SELECT to_regclass('dev.state') IS NOT NULL AS begun,
       EXISTS (SELECT FROM pg_tables WHERE schemaname = 'public') AS used`,
  );
  if (!begun) return used ? 'foreign' : 'empty';
  return (await sql.first('SELECT 1 FROM dev.state')) ? 'seeded' : 'interrupted';
}

const alterDatabase = (change: string): string =>
  `DO $$ BEGIN EXECUTE format('ALTER DATABASE %I ${change}', current_database()); END $$`;

/** Empties the database. A seed need not wait for the disk, since a broken one starts over. */
export async function beginSeed(sql: Sql): Promise<void> {
  await sql.connection.query(`
    ${alterDatabase('SET synchronous_commit = off')};
    DROP SCHEMA IF EXISTS public, dev CASCADE;
    CREATE SCHEMA public;
    CREATE SCHEMA dev;
    CREATE TABLE dev.state (now timestamptz NOT NULL, market jsonb NOT NULL)`);
}

export async function analyseTables(sql: Sql): Promise<void> {
  await sql.run('ANALYZE funds, navs, distributions, money_yields, index_closes, top_holdings');
}

export async function finishSeed(sql: Sql, now: Date, market: MarketDescription): Promise<void> {
  // Or a year of text messages would arrive when the server starts.
  await sql.run('DELETE FROM outbox_jobs');
  await sql.run(alterDatabase('RESET synchronous_commit'));
  await sql.run('INSERT INTO dev.state VALUES ($1, $2)', [now, market]);
}

export function readDevState(sql: Sql): Promise<DevState> {
  return sql.one('SELECT now, market FROM dev.state');
}

export async function saveClock(sql: Sql, now: Date): Promise<void> {
  await sql.run('UPDATE dev.state SET now = $1', [now]);
}

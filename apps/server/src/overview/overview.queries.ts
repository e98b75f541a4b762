import type { Page } from '@hecang/domain/api/page.schema';
import type {
  AwaitedIncome,
  AwaitedNav,
  DayRunState,
  UnknownTransfer,
  WorkQueue,
} from '@hecang/domain/staff/overview.schema';
import { PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';
import { UNKNOWN_TRANSFERS, WAITING_ORDERS, type QueueSource } from './queues';

export const RUNS_SHOWN = 4;
const AWAITED_DAYS_SHOWN = 100;

export async function countQueue(sql: Sql, { title, page, rows }: QueueSource): Promise<WorkQueue> {
  const { count } = await sql.one<{ count: number }>(`SELECT count(*)::int FROM ${rows}`);
  return { title, page, count };
}

export function listRecentRuns(sql: Sql): Promise<DayRunState[]> {
  return sql.rows(
    `SELECT kind, date, started_at, finished_at, failed_step FROM day_runs
     ORDER BY date DESC, kind = 'close' DESC LIMIT $1`,
    [RUNS_SHOWN],
  );
}

/** The oldest first, since their orders are the nearest to failing. */
export function listAwaitedNavs(sql: Sql): Promise<AwaitedNav[]> {
  return sql.rows(
    `SELECT fund_code, name AS fund_name, date, flagged IS TRUE AS flagged, order_count
     FROM (
       SELECT fund_code, trade_date AS date, count(*)::int AS order_count
       FROM ${WAITING_ORDERS} GROUP BY 1, 2
     ) AS waiting
     JOIN funds ON code = fund_code LEFT JOIN navs USING (fund_code, date)
     WHERE flagged IS NOT FALSE ORDER BY date, fund_code LIMIT $1`,
    [AWAITED_DAYS_SHOWN],
  );
}

export function listAwaitedIncomes(sql: Sql): Promise<AwaitedIncome[]> {
  return sql.rows(
    `SELECT fund_code, date, investor_count,
       (SELECT name FROM funds WHERE code = fund_code) AS fund_name
     FROM awaited_incomes ORDER BY date, fund_code LIMIT $1`,
    [AWAITED_DAYS_SHOWN],
  );
}

export async function listUnknownTransfers(sql: Sql, cursor = '0'): Promise<Page<UnknownTransfer>> {
  const rows = await sql.rows<UnknownTransfer>(
    `SELECT id, reference, user_id, direction, amount, attempts, created_at
     FROM ${UNKNOWN_TRANSFERS} AND id > $1 ORDER BY id LIMIT $2`,
    [cursor, PAGE_LIMIT],
  );
  return pageById(rows);
}

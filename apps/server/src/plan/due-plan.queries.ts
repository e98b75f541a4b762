import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql } from '../platform/database/sql';
import { PLANS } from './plan.queries';
import type { StoredPlan } from './stored-plan';

/** The plans that a day's work, dated $1, is about. */
const DUE_FOR = {
  run: "status = 'active' AND due_on <= $1",
  resumeCheck: "status = 'paused' AND paused_on <= $1 AND resume_rule ->> 'type' <> 'manual'",
};

export interface DueWork {
  kind: keyof typeof DUE_FOR;
  date: BusinessDate;
}

export async function listInvestorsDue(sql: Sql, { kind, date }: DueWork): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    `SELECT DISTINCT user_id FROM plans WHERE ${DUE_FOR[kind]} ORDER BY user_id`,
    [date],
  );
  return rows.map((row) => row.userId);
}

/** Oldest first, which is the order in which they draw on an investor's money. */
export function findDuePlans(
  sql: Sql,
  { kind, date }: DueWork,
  userIds: readonly string[],
): Promise<StoredPlan[]> {
  return sql.rows(`${PLANS} WHERE ${DUE_FOR[kind]} AND user_id = ANY($2) ORDER BY id`, [
    date,
    userIds,
  ]);
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql, Transaction } from '../platform/database/sql';
import type { StakeKey } from './follow.queries';

/** Answers with nothing when the investor has never followed or held the portfolio. */
export function setReminder(
  sql: Sql,
  { userId, portfolioId }: StakeKey,
  remindOn: BusinessDate | null,
): Promise<StakeKey | undefined> {
  return sql.first(
    `UPDATE portfolio_follows SET remind_on = $3 WHERE user_id = $1 AND portfolio_id = $2
     RETURNING user_id, portfolio_id`,
    [userId, portfolioId, remindOn],
  );
}

export async function listInvestorsToRemind(sql: Sql, day: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(
    'SELECT DISTINCT user_id FROM portfolio_follows WHERE remind_on <= $1',
    [day],
  );
  return rows.map((row) => row.userId);
}

export function takeDueReminders(
  tx: Transaction,
  day: BusinessDate,
  userIds: readonly string[],
): Promise<(StakeKey & { name: string })[]> {
  return tx.rows(
    `UPDATE portfolio_follows SET remind_on = NULL WHERE remind_on <= $1 AND user_id = ANY($2)
     RETURNING user_id, portfolio_id, (SELECT name FROM portfolios WHERE id = portfolio_id)`,
    [day, userIds],
  );
}

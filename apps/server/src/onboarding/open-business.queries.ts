import { CLOSING_OBSTACLES, type ClosingObstacle } from '@hecang/domain/account/profile.schema';
import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { Sql } from '../platform/database/sql';

/** Whatever of investor $1 may still move money, each with the card that it would use. */
const UNFINISHED = `
  SELECT card_id FROM transfers WHERE user_id = $1 AND status = 'pending'
  UNION ALL
  SELECT card_id FROM cash_moves WHERE user_id = $1 AND status = 'scheduled'
  UNION ALL
  SELECT card_id FROM orders
  WHERE user_id = $1 AND kind <> 'term' AND status IN ('submitted', 'confirmed')`;

export async function isCardInUse(sql: Sql, { id, userId }: BankCard): Promise<boolean> {
  const { used } = await sql.one<{ used: boolean }>(
    `SELECT EXISTS (SELECT FROM (${UNFINISHED}) AS unfinished WHERE card_id = $2) AS used`,
    [userId, id],
  );
  return used;
}

export async function listClosingObstacles(
  sql: Sql,
  userId: string,
  today: BusinessDate,
): Promise<ClosingObstacle[]> {
  const found = await sql.one<Record<ClosingObstacle, boolean>>(
    `SELECT EXISTS (SELECT FROM balances WHERE user_id = $1 AND cash > 0) AS cash,
       EXISTS (
         SELECT FROM cash_accruals
         WHERE user_id = $1 AND accrued_through < $2 AND (earning > 0 OR tranches <> '[]')
       ) AS income,
       EXISTS (SELECT FROM holdings WHERE user_id = $1 AND units > 0) AS holdings,
       EXISTS (SELECT FROM balances WHERE user_id = $1 AND deposit > 0) AS deposits,
       EXISTS (SELECT FROM balances WHERE user_id = $1 AND frozen + transit > 0)
         OR EXISTS (${UNFINISHED}) AS trades`,
    [userId, addDays(today, -1)],
  );
  return CLOSING_OBSTACLES.filter((obstacle) => found[obstacle]);
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { INSTANT_DAILY_CAP } from '@hecang/domain/cash/cash.rules';
import type { CashMove } from '@hecang/domain/cash/cash.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

type NewMove = Pick<CashMove, 'userId' | 'kind' | 'amount' | 'status' | 'arrivalDate'> & {
  cardId: string;
};
export type DueWithdrawal = Pick<CashMove, 'id' | 'userId' | 'amount'> & { cardId: string };

const COLUMNS = `move.id, move.user_id, kind, amount, move.status, move.reason, bank_name, last4,
  arrival_date, created_at, finished_at`;
const MOVES = `SELECT ${COLUMNS} FROM cash_moves move JOIN bank_cards ON bank_cards.id = card_id`;

export async function insertMove(tx: Transaction, createdAt: Date, move: NewMove): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO cash_moves (user_id, card_id, kind, amount, status, arrival_date, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [move.userId, move.cardId, move.kind, move.amount, move.status, move.arrivalDate, createdAt],
  );
  return id;
}

export function findMove(sql: Sql, userId: string, id: string): Promise<CashMove | undefined> {
  return sql.first(`${MOVES} WHERE move.user_id = $1 AND move.id = $2`, [userId, id]);
}

export function listMoves(sql: Sql, userId: string, before = ABOVE_ALL_IDS): Promise<CashMove[]> {
  return sql.rows(
    `${MOVES} WHERE move.user_id = $1 AND move.id < $2 ORDER BY move.id DESC LIMIT $3`,
    [userId, before, PAGE_LIMIT],
  );
}

/** A withdrawal whose outcome is unknown counts against the cap. */
export async function findInstantRemaining(
  sql: Sql,
  userId: string,
  today: BusinessDate,
): Promise<Decimal> {
  const { remaining } = await sql.one<{ remaining: Decimal }>(
    `SELECT $3 - coalesce(sum(amount), 0) AS remaining FROM cash_moves
     WHERE user_id = $1 AND arrival_date = $2 AND kind = 'instantWithdrawal' AND status <> 'failed'`,
    [userId, today, INSTANT_DAILY_CAP],
  );
  return remaining;
}

/** Marks up to `limit` normal withdrawals as being with the bank, and answers with them. */
export function takeDueWithdrawals(
  tx: Transaction,
  date: BusinessDate,
  limit: number,
): Promise<DueWithdrawal[]> {
  return tx.rows(
    `UPDATE cash_moves SET status = 'pending'
     WHERE status = 'scheduled' AND id = ANY(ARRAY(
       SELECT id FROM cash_moves WHERE status = 'scheduled' AND arrival_date <= $1
       ORDER BY arrival_date, id LIMIT $2
     ))
     RETURNING id, user_id, card_id, amount`,
    [date, limit],
  );
}

export function finishMoves(
  tx: Transaction,
  finishedAt: Date,
  outcomes: readonly Pick<CashMove, 'id' | 'status' | 'reason'>[],
): Promise<CashMove[]> {
  return tx.rows(
    `UPDATE cash_moves move SET status = outcome.status, reason = outcome.reason, finished_at = $4
     FROM unnest($1::bigint[], $2::text[], $3::text[]) AS outcome (id, status, reason), bank_cards
     WHERE move.id = outcome.id AND bank_cards.id = card_id
     RETURNING ${COLUMNS}`,
    [...columnsOf(outcomes, ['id', 'status', 'reason']), finishedAt],
  );
}

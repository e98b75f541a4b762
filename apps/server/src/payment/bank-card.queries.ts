import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { Sql, Transaction } from '../platform/database/sql';

export interface VerifiedCard {
  bankName: string;
  last4: string;
  numberSealed: Buffer;
  numberHash: Buffer;
  dailyLimit: Decimal;
}

/** An investor's first card is their main one. False when they already have this card. */
export async function insertCard(sql: Sql, userId: string, card: VerifiedCard): Promise<boolean> {
  const added = await sql.run(
    `INSERT INTO bank_cards
       (user_id, bank_name, last4, number_sealed, number_hash, daily_limit, is_main)
     VALUES ($1, $2, $3, $4, $5, $6,
       NOT EXISTS (SELECT FROM bank_cards WHERE user_id = $1 AND is_main))
     ON CONFLICT (user_id, number_hash) WHERE removed_at IS NULL DO NOTHING`,
    [userId, card.bankName, card.last4, card.numberSealed, card.numberHash, card.dailyLimit],
  );
  return added === 1;
}

/** Main cards first. A debit whose outcome is unknown counts against the day's limit. */
export function listCards(
  sql: Sql,
  userIds: readonly string[],
  today: BusinessDate,
): Promise<BankCard[]> {
  return sql.rows(
    `SELECT id, user_id, bank_name, last4, daily_limit, is_main,
       daily_limit - (
         SELECT coalesce(sum(amount), 0) FROM transfers
         WHERE user_id = card.user_id AND business_date = $2 AND card_id = card.id
           AND direction = 'debit' AND status <> 'declined'
       ) AS remaining_today
     FROM bank_cards card
     WHERE user_id = ANY($1) AND removed_at IS NULL
     ORDER BY is_main DESC, id`,
    [userIds, today],
  );
}

/** Two statements, as the index that allows one main card is checked row by row. */
export async function setMainCard(tx: Transaction, { id, userId }: BankCard): Promise<void> {
  await tx.run('UPDATE bank_cards SET is_main = false WHERE user_id = $1 AND is_main', [userId]);
  await tx.run('UPDATE bank_cards SET is_main = true WHERE id = $1', [id]);
}

/** The row stays, for the transfers and orders that name it. */
export async function markCardRemoved(sql: Sql, cardId: string, at: Date): Promise<void> {
  await sql.run('UPDATE bank_cards SET removed_at = $2 WHERE id = $1', [cardId, at]);
}

import type { Sql } from '../platform/database/sql';

export const WITHDRAWAL_HOLD_HOURS = 24;

/** A reason freezes an open account, and null opens a frozen one. False when it was neither. */
export async function setFrozen(sql: Sql, userId: string, reason: string | null): Promise<boolean> {
  const [from, to] = reason === null ? ['frozen', 'open'] : ['open', 'frozen'];
  const changed = await sql.run(
    'UPDATE accounts SET status = $3, frozen_reason = $4 WHERE user_id = $1 AND status = $2',
    [userId, from, to, reason],
  );
  return changed === 1;
}

/** Follows a change that a thief would make first. */
export async function holdWithdrawals(sql: Sql, userId: string, from: Date): Promise<void> {
  await sql.run(
    `UPDATE accounts SET withdrawals_held_until = $2::timestamptz + make_interval(hours => $3)
     WHERE user_id = $1`,
    [userId, from, WITHDRAWAL_HOLD_HOURS],
  );
}

/** The account holder's name, when the ID number is theirs and the card is one of their cards. */
export async function findHolderName(
  sql: Sql,
  userId: string,
  hashes: { idNumber: Buffer; cardNumber: Buffer },
): Promise<string | undefined> {
  const holder = await sql.first<{ realName: string }>(
    `SELECT real_name FROM accounts JOIN bank_cards USING (user_id)
     WHERE user_id = $1 AND status <> 'closed' AND id_number_hash = $2
       AND number_hash = $3 AND removed_at IS NULL`,
    [userId, hashes.idNumber, hashes.cardNumber],
  );
  return holder?.realName;
}

import { dateOf } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Difference } from '../ledger/ledger.rules';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';

const DIRECTIONS = {
  topUp: 'debit',
  buy: 'debit',
  refund: 'credit',
  redemption: 'credit',
  withdrawal: 'credit',
} as const;
export type TransferPurpose = keyof typeof DIRECTIONS;

export interface NewTransfer {
  userId: string;
  cardId: string;
  purpose: TransferPurpose;
  /** The order, top-up or withdrawal that the transfer is for. It has one for each purpose. */
  subjectId: string;
  amount: Decimal;
}

export interface Transfer extends NewTransfer {
  id: string;
  direction: 'debit' | 'credit';
  status: 'pending' | 'succeeded' | 'declined';
  reason: string | null;
  insufficientFunds?: boolean | null;
}

export interface TransferAttempt {
  id: string;
  userId: string;
  reference: string;
  direction: Transfer['direction'];
  amount: Decimal;
  attempts: number;
  numberSealed: Buffer;
}

export type Resolution = Pick<
  Transfer,
  'id' | 'userId' | 'status' | 'reason' | 'insufficientFunds'
>;

/**
 * Records transfers, which `SendTransfersUseCase` takes to the bank after the commit. A credit's
 * money is already in the investor's transit account, and a debit's will arrive there.
 */
export async function insertTransfers(
  tx: Transaction,
  createdAt: Date,
  transfers: readonly NewTransfer[],
): Promise<string[]> {
  if (transfers.length === 0) return [];
  const rows = await tx.rows<{ id: string }>(
    `INSERT INTO transfers
       (user_id, card_id, purpose, subject_id, amount, direction, business_date, created_at)
     SELECT *, $7, $8
     FROM unnest($1::bigint[], $2::bigint[], $3::text[], $4::bigint[], $5::numeric[], $6::text[])
     RETURNING id`,
    [
      ...columnsOf(transfers, ['userId', 'cardId', 'purpose', 'subjectId', 'amount']),
      transfers.map((transfer) => DIRECTIONS[transfer.purpose]),
      dateOf(createdAt),
      createdAt,
    ],
  );
  return rows.map((row) => row.id);
}

/** Retries back off in real time, from 5 seconds to 5 minutes. */
export function beginAttempts(sql: Sql, ids: readonly string[]): Promise<TransferAttempt[]> {
  return sql.rows(
    `UPDATE transfers
     SET attempts = attempts + 1,
       next_attempt_at = clock_timestamp() + least(attempts + 1, 60) * interval '5 seconds'
     WHERE id IN (
       SELECT id FROM transfers WHERE id = ANY($1) AND status = 'pending' FOR UPDATE SKIP LOCKED
     )
     RETURNING id, user_id, reference, direction, amount, attempts,
       (SELECT number_sealed FROM bank_cards WHERE bank_cards.id = card_id)`,
    [ids],
  );
}

export async function listPendingTransferIds(
  sql: Sql,
  { afterId, limit, dueOnly }: { afterId: string; limit: number; dueOnly: boolean },
): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>(
    `SELECT id FROM transfers
     WHERE status = 'pending' AND id > $1 AND (NOT $3 OR next_attempt_at <= clock_timestamp())
     ORDER BY id LIMIT $2`,
    [afterId, limit, dueOnly],
  );
  return rows.map((row) => row.id);
}

/**
 * Answers only with the transfers that were still pending, so each is resolved once. Without the
 * `ANY`, a plan made while few were pending would read them all for each batch.
 */
export function resolveTransfers(
  tx: Transaction,
  resolvedAt: Date,
  resolutions: readonly Resolution[],
): Promise<Transfer[]> {
  return tx.rows(
    `UPDATE transfers SET status = answer.status, reason = answer.reason, resolved_at = $5
     FROM unnest($1::bigint[], $2::text[], $3::text[], $4::boolean[])
       AS answer (id, status, reason, insufficient_funds)
     WHERE transfers.id = answer.id AND transfers.id = ANY($1) AND transfers.status = 'pending'
     RETURNING answer.*, user_id, card_id, purpose, subject_id, amount, direction`,
    [...columnsOf(resolutions, ['id', 'status', 'reason', 'insufficientFunds']), resolvedAt],
  );
}

export function findTransferDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT coalesce(paid.user_id, entry.user_id) AS user_id,
       'transfer ' || coalesce(paid.id::text, entry.reference) AS subject,
       coalesce(entry.amount, 0.00) AS stored, coalesce(paid.amount, 0.00) AS recomputed
     FROM (SELECT * FROM transfers WHERE status = 'succeeded') AS paid
     FULL JOIN (SELECT * FROM ledger_entries WHERE 'bank' IN (from_account, to_account)) AS entry
       ON entry.reference = paid.id::text
     WHERE entry.amount IS DISTINCT FROM paid.amount`,
  );
}

import { maskMobile } from '@hecang/domain/auth/auth.schema';
import type {
  Applicant,
  Application,
  ProofType,
  ReviewedApplication,
  ReviewQuery,
} from '@hecang/domain/private-fund/application.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT } from '../platform/database/page';
import { pageOrder } from '../platform/database/page-order';
import type { Sql, Transaction } from '../platform/database/sql';

export interface SealedProof {
  userId: string;
  proofType: ProofType;
  sealed: Buffer;
}

export type Verdict =
  { status: 'approved'; reason?: never } | { status: 'rejected'; reason: string };

const APPLICATIONS = `
  SELECT application.id, user_id, basis, doc_ref, media_type AS proof_type, application.status,
    reason, application.created_at, reviewed_at, staff.name AS reviewer_name
  FROM hnw_applications AS application
  JOIN hnw_proofs ON hnw_proofs.id = doc_ref
  LEFT JOIN staff ON staff.id = reviewed_by`;

export async function insertApplication(
  tx: Transaction,
  createdAt: Date,
  { userId, basis, proofType, sealed }: SealedProof & Pick<Application, 'basis'>,
): Promise<Application> {
  const { id } = await tx.one<{ id: string }>(
    `WITH proof AS (INSERT INTO hnw_proofs (media_type, sealed) VALUES ($1, $2) RETURNING id)
     INSERT INTO hnw_applications (user_id, basis, created_at, doc_ref)
     SELECT $3, $4, $5, id FROM proof RETURNING id`,
    [proofType, sealed, userId, basis, createdAt],
  );
  return tx.one(`${APPLICATIONS} WHERE application.id = $1`, [id]);
}

export function findApplication(sql: Sql, id: string): Promise<Application | undefined> {
  return sql.first(`${APPLICATIONS} WHERE application.id = $1`, [id]);
}

export function listOwnApplications(
  sql: Sql,
  userId: string,
  cursor = ABOVE_ALL_IDS,
): Promise<Application[]> {
  return sql.rows(
    `${APPLICATIONS} WHERE user_id = $1 AND application.id < $2 ORDER BY 1 DESC LIMIT $3`,
    [userId, cursor, PAGE_LIMIT],
  );
}

/** Those that wait come oldest first, and the rest newest first. */
export function listApplicationsByStatus(
  sql: Sql,
  { status, cursor }: ReviewQuery,
): Promise<ReviewedApplication[]> {
  const { onward, firstCursor } = pageOrder('application.id', '$2', status === 'pending');
  return sql.rows(`${APPLICATIONS} WHERE application.status = $1 AND ${onward}`, [
    status,
    cursor ?? firstCursor,
  ]);
}

/** False when it was no longer pending. */
export async function recordVerdict(
  tx: Transaction,
  id: string,
  { status, reason, staffId, at }: Verdict & { staffId: string | null; at: Date },
): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE hnw_applications SET status = $2, reason = $3, reviewed_by = $4, reviewed_at = $5
     WHERE id = $1 AND status = 'pending'`,
    [id, status, reason, staffId, at],
  );
  return changed === 1;
}

export function findProof(sql: Sql, applicationId: string): Promise<SealedProof | undefined> {
  return sql.first(
    `SELECT user_id, media_type AS proof_type, sealed
     FROM hnw_applications JOIN hnw_proofs ON hnw_proofs.id = doc_ref
     WHERE hnw_applications.id = $1`,
    [applicationId],
  );
}

/** Only somebody who has applied is found. */
export async function findApplicant(sql: Sql, userId: string): Promise<Applicant | undefined> {
  const found = await sql.first<Applicant & { awaitsCall: boolean }>(
    `SELECT real_name, id_number_masked, risk_level, mobile, EXISTS (
       SELECT FROM private_subscriptions WHERE user_id = $1 AND status = 'awaitingCall'
     ) AS awaits_call
     FROM accounts JOIN users ON id = user_id
     WHERE user_id = $1 AND hnw_status <> 'none'`,
    [userId],
  );
  return found && { ...found, mobile: found.awaitsCall ? found.mobile : maskMobile(found.mobile) };
}

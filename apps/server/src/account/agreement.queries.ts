import type {
  AcceptedAgreement,
  Agreement,
  AgreementText,
  AgreementVersion,
} from '@hecang/domain/account/agreement.schema';
import type { Sql } from '../platform/database/sql';

export function listAgreementsInForce(sql: Sql): Promise<Agreement[]> {
  return sql.rows('SELECT slug, version, title FROM agreements WHERE in_force ORDER BY position');
}

/** With no version named, the one in force. */
export function findAgreementText(
  sql: Sql,
  slug: string,
  version?: string,
): Promise<AgreementText | undefined> {
  return sql.first(
    `SELECT slug, version, title, body FROM agreements
     WHERE slug = $1 AND coalesce(version = $2, in_force)`,
    [slug, version],
  );
}

export function insertAcceptances(sql: Sql, userId: string, at: Date): Promise<AgreementVersion[]> {
  return sql.rows(
    `INSERT INTO agreement_acceptances (user_id, slug, version, accepted_at)
     SELECT $1, slug, version, $2 FROM agreements WHERE in_force
     RETURNING slug, version`,
    [userId, at],
  );
}

export function listAcceptances(sql: Sql, userId: string): Promise<AcceptedAgreement[]> {
  return sql.rows(
    `SELECT slug, version, title, accepted_at
     FROM agreement_acceptances JOIN agreements USING (slug, version)
     WHERE user_id = $1 ORDER BY position`,
    [userId],
  );
}

import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql, Transaction } from '../platform/database/sql';

export interface Assessment {
  userId: string;
  answers: readonly number[];
  riskLevel: RiskLevel;
  at: Date;
}

export async function insertAssessment(sql: Sql, assessment: Assessment): Promise<void> {
  await sql.run(
    `INSERT INTO risk_assessments (user_id, answers, risk_level, assessed_at)
     VALUES ($1, $2, $3, $4)`,
    [assessment.userId, assessment.answers, assessment.riskLevel, assessment.at],
  );
}

export async function countAssessmentsSince(
  sql: Sql,
  userId: string,
  since: Date,
): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    'SELECT count(*)::int AS count FROM risk_assessments WHERE user_id = $1 AND assessed_at >= $2',
    [userId, since],
  );
  return count;
}

export async function setRiskLevel(sql: Sql, { userId, riskLevel, at }: Assessment): Promise<void> {
  await sql.run(
    `UPDATE accounts SET risk_level = $2, risk_assessed_at = $3, assessment_reminded = false
     WHERE user_id = $1`,
    [userId, riskLevel, dateOf(at)],
  );
}

export interface DueReminder {
  userId: string;
  riskAssessedAt: BusinessDate;
}

/** Each assessment is claimed once. */
export function claimReminders(
  tx: Transaction,
  assessedBy: BusinessDate,
  limit: number,
): Promise<DueReminder[]> {
  return tx.rows(
    `UPDATE accounts SET assessment_reminded = true
     WHERE user_id = ANY (ARRAY(
       SELECT user_id FROM accounts
       WHERE status = 'open' AND NOT assessment_reminded AND risk_assessed_at <= $1
       LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     ))
     RETURNING user_id, risk_assessed_at`,
    [assessedBy, limit],
  );
}

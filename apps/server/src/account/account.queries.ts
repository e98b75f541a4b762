import type { User } from '@hecang/domain/account/account.schema';
import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql } from '../platform/database/sql';

export interface Account {
  userId: string;
  status: 'open' | 'frozen' | 'closed';
  riskLevel: RiskLevel;
  riskAssessedAt: BusinessDate;
  hnwStatus: User['hnwStatus'];
  withdrawalsHeldUntil: string | null;
}

interface Assessment {
  userId: string;
  answers: readonly number[];
  riskLevel: RiskLevel;
  at: Date;
}

interface NewAccount extends Assessment {
  realName: string;
  idNumber: { sealed: Buffer; hash: Buffer; masked: string };
}

const ACCOUNTS = `SELECT user_id, status, risk_level, risk_assessed_at, hnw_status,
  withdrawals_held_until FROM accounts`;

export function findAccount(sql: Sql, userId: string): Promise<Account | undefined> {
  return sql.first(`${ACCOUNTS} WHERE user_id = $1`, [userId]);
}

export async function findAccounts(
  sql: Sql,
  userIds: readonly string[],
): Promise<Map<string, Account>> {
  const accounts = await sql.rows<Account>(`${ACCOUNTS} WHERE user_id = ANY($1)`, [userIds]);
  return new Map(accounts.map((account) => [account.userId, account]));
}

export async function insertAccount(sql: Sql, account: NewAccount): Promise<void> {
  const { userId, realName, idNumber, riskLevel, at } = account;
  await sql.run(
    `INSERT INTO accounts (user_id, real_name, id_number_sealed, id_number_hash, id_number_masked,
       risk_level, risk_assessed_at, opened_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, realName, idNumber.sealed, idNumber.hash, idNumber.masked, riskLevel, dateOf(at), at],
  );
}

export async function insertAssessment(sql: Sql, assessment: Assessment): Promise<void> {
  await sql.run(
    `INSERT INTO risk_assessments (user_id, answers, risk_level, assessed_at)
     VALUES ($1, $2, $3, $4)`,
    [assessment.userId, assessment.answers, assessment.riskLevel, assessment.at],
  );
}

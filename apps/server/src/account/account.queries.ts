import type { User } from '@hecang/domain/account/account.schema';
import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Sql } from '../platform/database/sql';
import type { Assessment } from './assessment.queries';

export interface Account {
  userId: string;
  status: 'open' | 'frozen' | 'closed';
  riskLevel: RiskLevel;
  riskAssessedAt: BusinessDate;
  hnwStatus: User['hnwStatus'];
  withdrawalsHeldUntil: string | null;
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

export function readHolder(
  sql: Sql,
  userId: string,
): Promise<{ realName: string; idNumberSealed: Buffer }> {
  return sql.one('SELECT real_name, id_number_sealed FROM accounts WHERE user_id = $1', [userId]);
}

export async function setHnwStatus(
  sql: Sql,
  userId: string,
  status: Account['hnwStatus'],
): Promise<void> {
  await sql.run('UPDATE accounts SET hnw_status = $2 WHERE user_id = $1', [userId, status]);
}

/** Its records are kept, and its ID number is free for a new account. */
export async function markAccountClosed(sql: Sql, userId: string): Promise<void> {
  await sql.run("UPDATE accounts SET status = 'closed' WHERE user_id = $1", [userId]);
}

import type { Page } from '@hecang/domain/api/page.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import type { InvestorDetail } from '@hecang/domain/staff/investor.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

type MaskedInvestor = Omit<InvestorDetail, 'cards' | 'balances'>;

/** Everything that one typed text could be. */
export interface InvestorKeys {
  /** A customer number or an order number. */
  id?: string;
  mobile?: string;
  realName?: string;
  idNumberHash?: Buffer;
}

const INVESTORS = `
  SELECT id, mobile, nickname, created_at, real_name, id_number_masked, risk_level,
    risk_assessed_at, coalesce(status, 'none') AS account_status,
    coalesce(hnw_status, 'none') AS hnw_status, frozen_reason, withdrawals_held_until
  FROM users LEFT JOIN accounts ON user_id = id`;

const masked = (investor: MaskedInvestor): MaskedInvestor => ({
  ...investor,
  mobile: maskMobile(investor.mobile),
  realName: investor.realName?.replace(/(?<=.)./gu, '*') ?? null,
});

export async function findInvestor(sql: Sql, id: string): Promise<MaskedInvestor | undefined> {
  const investor = await sql.first<MaskedInvestor>(`${INVESTORS} WHERE id = $1`, [id]);
  return investor && masked(investor);
}

export async function listNewestInvestors(
  sql: Sql,
  cursor = ABOVE_ALL_IDS,
): Promise<Page<MaskedInvestor>> {
  const text = `${INVESTORS} WHERE id < $1 ORDER BY id DESC LIMIT $2`;
  return pageById((await sql.rows<MaskedInvestor>(text, [cursor, PAGE_LIMIT])).map(masked));
}

export async function listMatchingInvestors(
  sql: Sql,
  keys: InvestorKeys,
  cursor = ABOVE_ALL_IDS,
): Promise<Page<MaskedInvestor>> {
  const rows = await sql.rows<MaskedInvestor>(
    `${INVESTORS} WHERE id < $1 AND id IN (
       SELECT $3::bigint
       UNION SELECT user_id FROM orders WHERE id = $3
       UNION SELECT id FROM users WHERE mobile = $4 AND retired_at IS NULL
       UNION SELECT user_id FROM accounts WHERE real_name = $5
       UNION SELECT user_id FROM accounts WHERE id_number_hash = $6 AND status <> 'closed'
     )
     ORDER BY id DESC LIMIT $2`,
    [cursor, PAGE_LIMIT, keys.id, keys.mobile, keys.realName, keys.idNumberHash],
  );
  return pageById(rows.map(masked));
}

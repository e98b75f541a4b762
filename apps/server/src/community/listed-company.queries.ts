import type { Page } from '@hecang/domain/api/page.schema';
import type { BoardSearch } from '@hecang/domain/community/board.schema';
import type { ListedCompany, NewCompany } from '@hecang/domain/community/listed-company.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

type Changed = Promise<{ code: string } | undefined>;

/** $1 is the text searched for. Only Latin letters have a case, and "C" folds them fastest. */
export const COMPANY_MATCHES = `(starts_with(code, $1)
  OR strpos(lower(name COLLATE "C"), lower($1 COLLATE "C")) > 0)`;

export async function listCompanies(
  sql: Sql,
  { q, cursor = ABOVE_ALL_IDS }: BoardSearch,
): Promise<Page<ListedCompany>> {
  const rows = await sql.rows<ListedCompany & { id: string }>(
    `SELECT id, code, name, profile, (
       SELECT coalesce(json_agg(
         json_build_object('userId', user_id::text, 'nickname', nickname) ORDER BY user_id), '[]')
       FROM company_accounts JOIN users ON users.id = user_id WHERE company_code = code
     ) AS accounts
     FROM listed_companies WHERE ${COMPANY_MATCHES} AND id < $2
     ORDER BY id DESC LIMIT ${PAGE_LIMIT}`,
    [q, cursor],
  );
  return pageById(rows);
}

export function insertCompany(sql: Sql, { code, name, profile }: NewCompany): Changed {
  return sql.first(
    `INSERT INTO listed_companies (code, name, profile) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING code`,
    [code, name, profile],
  );
}

export function updateCompany(sql: Sql, { code, name, profile }: NewCompany): Changed {
  return sql.first(
    'UPDATE listed_companies SET name = $2, profile = $3 WHERE code = $1 RETURNING code',
    [code, name, profile],
  );
}

export function findCompany(sql: Sql, code: string): Promise<{ name: string } | undefined> {
  return sql.first('SELECT name FROM listed_companies WHERE code = $1', [code]);
}

export function insertCompanyAccount(sql: Sql, code: string, userId: string): Changed {
  return sql.first(
    `INSERT INTO company_accounts (company_code, user_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING company_code AS code`,
    [code, userId],
  );
}

export function deleteCompanyAccount(sql: Sql, userId: string): Changed {
  return sql.first(
    'DELETE FROM company_accounts WHERE user_id = $1 RETURNING company_code AS code',
    [userId],
  );
}

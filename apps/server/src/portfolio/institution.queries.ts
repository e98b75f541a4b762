import type { Institution } from '@hecang/domain/portfolio/portfolio.schema';
import type { SaveInstitutionRequest } from '@hecang/domain/portfolio/publishing.schema';
import type { Sql } from '../platform/database/sql';

export function listInstitutions(sql: Sql, which: 'selling' | 'all'): Promise<Institution[]> {
  return sql.rows(
    `SELECT * FROM institutions
     WHERE $1 OR EXISTS (SELECT FROM portfolios WHERE institution_id = institutions.id AND on_sale)
     ORDER BY id DESC`,
    [which === 'all'],
  );
}

export function findInstitution(sql: Sql, id: string): Promise<Institution | undefined> {
  return sql.first('SELECT * FROM institutions WHERE id = $1', [id]);
}

export function insertInstitution(
  sql: Sql,
  { name, introduction }: SaveInstitutionRequest,
): Promise<Institution> {
  return sql.one('INSERT INTO institutions (name, introduction) VALUES ($1, $2) RETURNING *', [
    name,
    introduction,
  ]);
}

export function updateInstitution(
  sql: Sql,
  { id, name, introduction }: Institution,
): Promise<Institution | undefined> {
  return sql.first(
    'UPDATE institutions SET name = $2, introduction = $3 WHERE id = $1 RETURNING *',
    [id, name, introduction],
  );
}

import type { ManagerProfile, PrivateManager } from '@hecang/domain/private-fund/manager.schema';
import { PAGE_LIMIT } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

const MANAGERS = `
  SELECT id, name, strategy, introduction, product_count
  FROM (
    SELECT company_id, count(*)::int AS product_count FROM funds
    WHERE type = 'private' GROUP BY company_id
  ) AS products
  JOIN companies ON id = company_id
  LEFT JOIN private_managers USING (company_id)`;

export function listManagers(sql: Sql, cursor = '0'): Promise<PrivateManager[]> {
  return sql.rows(`${MANAGERS} WHERE id > $1 ORDER BY id LIMIT $2`, [cursor, PAGE_LIMIT]);
}

export function findManager(sql: Sql, id: string): Promise<PrivateManager | undefined> {
  return sql.first(`${MANAGERS} WHERE id = $1`, [id]);
}

export async function saveProfile(sql: Sql, id: string, profile: ManagerProfile): Promise<void> {
  await sql.run(
    `INSERT INTO private_managers (company_id, strategy, introduction) VALUES ($1, $2, $3)
     ON CONFLICT (company_id) DO UPDATE SET strategy = $2, introduction = $3`,
    [id, profile.strategy, profile.introduction],
  );
}

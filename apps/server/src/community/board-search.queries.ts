import type { Board } from '@hecang/domain/community/board.schema';
import type { NamedFund } from '../market/fund-terms.queries';
import { PAGE_LIMIT } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';
import { COMPANY_MATCHES } from './listed-company.queries';

/**
 * A page of the matching companies' boards, followed by those of the funds. These go as JSON,
 * since PostgreSQL would plan anew for each array.
 */
export function searchBoards(
  sql: Sql,
  q: string,
  funds: readonly NamedFund[],
  offset: number,
): Promise<Board[]> {
  const reached = funds.slice(0, offset + PAGE_LIMIT).map(({ code, name }) => [code, name]);
  return sql.rows(
    `SELECT page.*, coalesce((SELECT post_count FROM boards WHERE id = page.id), 0) AS post_count
     FROM (
       SELECT 'company-' || code AS id, 'company' AS kind, code, name, 0 AS place
       FROM listed_companies WHERE ${COMPANY_MATCHES}
       UNION ALL
       SELECT 'fund-' || (fund ->> 0), 'fund', fund ->> 0, fund ->> 1, place
       FROM jsonb_array_elements($2) WITH ORDINALITY AS found (fund, place)
       ORDER BY place, code OFFSET (SELECT $3::bigint) LIMIT ${PAGE_LIMIT}
     ) AS page
     ORDER BY place, code`,
    [q, JSON.stringify(reached), offset],
  );
}

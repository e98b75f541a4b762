import type { Page } from '@hecang/domain/api/page.schema';
import type { ManagedFundQuery } from '@hecang/domain/market-import/fund-settings.schema';
import { PAGE_LIMIT, pageOf } from '../../platform/database/page';
import type { Sql } from '../../platform/database/sql';

interface Match {
  code: string;
  hasOwnLadder: boolean;
}

/** Reads the table and not the catalogue, so that staff see private funds and their own edits. */
export async function searchFunds(
  sql: Sql,
  { q = '', type, status, cursor = '' }: ManagedFundQuery,
): Promise<Page<Match>> {
  const rows = await sql.rows<Match>(
    `SELECT code, redemption_ladder IS NOT NULL AS has_own_ladder FROM funds
     WHERE code > $1 AND (starts_with(code, $2) OR strpos(name, $2) + strpos(name, upper($2)) > 0)
       AND type = coalesce($3, type) AND status = coalesce($4, status)
     ORDER BY code LIMIT $5`,
    [cursor, q, type, status, PAGE_LIMIT],
  );
  return pageOf(rows, (last) => last.code);
}

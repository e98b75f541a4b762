import type { Page } from '@hecang/domain/api/page.schema';
import type { FlaggedNav, NavReview } from '@hecang/domain/market-import/flagged-nav.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { PAGE_LIMIT, pageOf } from '../../platform/database/page';
import type { Sql, Transaction } from '../../platform/database/sql';
import type { NavKey } from '../nav-flag.queries';

export async function pageFlaggedNavs(sql: Sql, cursor = ''): Promise<Page<FlaggedNav>> {
  const [afterCode, afterDate = '-infinity'] = cursor.split('_');
  const rows = await sql.rows<FlaggedNav>(
    `SELECT fund_code, funds.name AS fund_name, navs.date, navs.nav, accumulated_nav,
       previous.nav AS previous_nav, previous.date AS previous_date
     FROM navs JOIN funds ON code = fund_code LEFT JOIN LATERAL (
       SELECT nav, date FROM navs AS earlier
       WHERE fund_code = code AND date < navs.date ORDER BY date DESC LIMIT 1
     ) AS previous ON true
     WHERE flagged AND (fund_code, navs.date) > ($1, $2)
     ORDER BY fund_code, navs.date LIMIT $3`,
    [afterCode, afterDate, PAGE_LIMIT],
  );
  return pageOf(rows, (last) => `${last.fundCode}_${last.date}`);
}

/** Answers with the NAV as it was, or undefined when it is not flagged. */
export function saveReviewedNav(
  tx: Transaction,
  { fundCode, date }: NavKey,
  { nav, accumulatedNav }: NavReview,
): Promise<{ nav: Decimal } | undefined> {
  return tx.first(
    `UPDATE navs SET flagged = false, nav = $3, accumulated_nav = coalesce($4, accumulated_nav)
     WHERE fund_code = $1 AND date = $2 AND flagged
     RETURNING (SELECT nav FROM navs WHERE fund_code = $1 AND date = $2)`,
    [fundCode, date, nav, accumulatedNav],
  );
}

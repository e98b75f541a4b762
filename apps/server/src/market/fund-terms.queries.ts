import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { DEFAULT_LADDERS, MONEY_FUND_NAV } from '@hecang/domain/fund/fund-terms.rules';
import type { FundTerms, FundType, Ladder } from '@hecang/domain/fund/fund-terms.schema';
import type { Sql } from '../platform/database/sql';

type TermsRow = Omit<FundTerms, 'redemptionLadder'> & { redemptionLadder: Ladder | null };

/** Trading reads the tables, never a cache. Private funds are included. */
export async function findFundTerms(
  sql: Sql,
  codes: readonly string[],
  today: BusinessDate,
): Promise<Map<string, FundTerms>> {
  const rows = await sql.rows<TermsRow>(
    `SELECT code, name, type, risk_level, status, currency, standard_fee_rate, discount_excluded,
       confirm_lag, min_amount, daily_cap, holding_days, redemption_ladder,
       latest.nav, latest.date AS nav_date
     FROM funds LEFT JOIN LATERAL (
       (SELECT nav, date FROM navs
        WHERE type <> 'money' AND fund_code = code AND date <= $2 AND NOT flagged
        ORDER BY date DESC LIMIT 1)
       UNION ALL
       (SELECT $3, date FROM money_yields
        WHERE type = 'money' AND fund_code = code AND date <= $2 ORDER BY date DESC LIMIT 1)
     ) AS latest ON true
     WHERE code = ANY($1)`,
    [codes, today, MONEY_FUND_NAV],
  );
  return new Map(
    rows.map((row) => [
      row.code,
      { ...row, redemptionLadder: row.redemptionLadder ?? DEFAULT_LADDERS[row.type] },
    ]),
  );
}

export type NamedFund = Pick<FundTerms, 'code' | 'name'>;

export function listFundsOfTypes(sql: Sql, types: readonly FundType[]): Promise<NamedFund[]> {
  return sql.rows('SELECT code, name FROM funds WHERE type = ANY($1)', [types]);
}

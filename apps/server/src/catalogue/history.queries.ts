import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { BEFORE_ANY_FUND } from '@hecang/domain/fund/period.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql } from '../platform/database/sql';

export interface PublishedDay {
  date: BusinessDate;
  /** The NAV, or a money fund's income per 10,000. */
  value: Decimal;
  accumulatedNav: Decimal | null;
  statedYield: Decimal | null;
}

interface Bounds {
  upTo: BusinessDate;
  since?: BusinessDate;
  /** Keeps only the last so many. */
  count?: number;
}

/** Oldest first. */
export async function listPublishedDays(
  sql: Sql,
  fund: Pick<FundTerms, 'code' | 'type'>,
  { upTo, since = BEFORE_ANY_FUND, count }: Bounds,
): Promise<PublishedDay[]> {
  const days = await sql.rows<PublishedDay>(
    fund.type === 'money'
      ? `SELECT date, income_per_10k AS value, NULL AS accumulated_nav,
           seven_day_yield AS stated_yield
         FROM money_yields WHERE fund_code = $1 AND date BETWEEN $4 AND $2
         ORDER BY date DESC LIMIT $3`
      : `SELECT date, nav AS value, accumulated_nav, NULL AS stated_yield FROM navs
         WHERE fund_code = $1 AND date BETWEEN $4 AND $2 AND NOT flagged ORDER BY date DESC LIMIT $3`,
    [fund.code, upTo, count, since],
  );
  return days.reverse();
}

export function listDistributions(
  sql: Sql,
  codes: readonly string[],
): Promise<(Distribution & { fundCode: string })[]> {
  return sql.rows(
    `SELECT fund_code, date, cash_per_unit, split_ratio FROM distributions
     WHERE fund_code = ANY($1) ORDER BY date`,
    [codes],
  );
}

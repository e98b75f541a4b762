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

const INCOMES = `SELECT date, income_per_10k AS value, NULL AS accumulated_nav,
  seven_day_yield AS stated_yield FROM money_yields WHERE fund_code = $1`;
const NAVS = `SELECT date, nav AS value, accumulated_nav, NULL AS stated_yield
  FROM navs WHERE fund_code = $1 AND NOT flagged`;

/** Oldest first. They travel as one text, which costs a fraction of one row for each day. */
export async function listPublishedDays(
  sql: Sql,
  fund: Pick<FundTerms, 'code' | 'type'>,
  { upTo, since = BEFORE_ANY_FUND, count }: Bounds,
): Promise<PublishedDay[]> {
  const { text } = await sql.one<{ text: string | null }>(
    `SELECT string_agg(
       concat(date, ',', value, ',', accumulated_nav, ',', stated_yield), ',' ORDER BY date) AS text
     FROM (
       ${fund.type === 'money' ? INCOMES : NAVS} AND date BETWEEN $4 AND $2
       ORDER BY date DESC LIMIT $3
     ) AS published`,
    [fund.code, upTo, count, since],
  );
  const cells = text?.split(',') ?? [];
  let read = 0;
  const next = (): string => cells[read++] as string;
  return Array.from({ length: cells.length / 4 }, () => ({
    date: next(),
    value: next(),
    accumulatedNav: next() || null,
    statedYield: next() || null,
  }));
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

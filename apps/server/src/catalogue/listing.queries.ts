import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundTerms, Ladder } from '@hecang/domain/fund/fund-terms.schema';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { YIELD_DAYS } from '@hecang/domain/fund/seven-day-yield.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql } from '../platform/database/sql';
import type { PublishedDay } from './history.queries';

export interface ListingRow
  extends
    Omit<FundTerms, 'redemptionLadder' | 'nav' | 'navDate'>,
    Pick<Fund, 'category' | 'companyId' | 'companyName' | 'managers' | 'rating'> {
  redemptionLadder: Ladder | null;
  trackedIndexCode: string | null;
  returns: (Decimal | null)[] | null;
  ranks: (number | null)[] | null;
}

export interface TypeStanding {
  type: Fund['type'];
  averageReturns: (Decimal | null)[];
  rankedCounts: number[];
}

export function listListings(sql: Sql): Promise<ListingRow[]> {
  return sql.rows(
    `SELECT code, funds.name, type, risk_level, status, currency, standard_fee_rate,
       discount_excluded, confirm_lag, min_amount, daily_cap, holding_days, redemption_ladder,
       category, company_id, companies.name AS company_name, managers, tracked_index_code,
       returns, ranks, coalesce(rating, 0) AS rating
     FROM funds
     LEFT JOIN companies ON companies.id = company_id
     LEFT JOIN fund_figures ON fund_code = code
     ORDER BY code`,
  );
}

export function listTypeStandings(sql: Sql): Promise<TypeStanding[]> {
  return sql.rows('SELECT type, average_returns, ranked_counts FROM type_figures');
}

/** For every fund, as many of its latest days as its day's change or yield needs, oldest first. */
export function listLatestDays(
  sql: Sql,
  today: BusinessDate,
): Promise<(PublishedDay & { fundCode: string })[]> {
  return sql.rows(
    `SELECT code AS fund_code, latest.* FROM funds, LATERAL (
       (SELECT date, nav AS value, accumulated_nav, NULL::numeric AS stated_yield FROM navs
        WHERE type <> 'money' AND fund_code = code AND date <= $1 AND NOT flagged
        ORDER BY date DESC LIMIT 2)
       UNION ALL
       (SELECT date, income_per_10k, NULL, seven_day_yield FROM money_yields
        WHERE type = 'money' AND fund_code = code AND date <= $1 ORDER BY date DESC LIMIT $2)
     ) AS latest
     ORDER BY date`,
    [today, YIELD_DAYS],
  );
}

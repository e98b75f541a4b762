import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import { listPublishedDays, type PublishedDay } from '../catalogue/history.queries';
import { BASE_REACH_DAYS } from '../catalogue/history.rules';
import type { Listing } from '../catalogue/load-listings';
import type { Sql } from '../platform/database/sql';

/** What a fund has published, oldest first, with today's fees. */
export interface FundPast {
  fund: Pick<FundTerms, 'type' | 'confirmLag' | 'redemptionLadder'>;
  /** Nil when the fund states none. */
  feeRate: Decimal;
  days: readonly Pick<PublishedDay, 'date' | 'value'>[];
  distributions: readonly Distribution[];
}

/** Reaches back at least to `since`, if the fund does. */
export async function readFundPast(
  sql: Sql,
  fund: Listing,
  since: BusinessDate,
): Promise<FundPast> {
  const upTo = fund.navDate ?? since;
  return {
    fund,
    feeRate: chargedFeeRate({ ...fund, standardFeeRate: fund.standardFeeRate ?? '0' }),
    days: await listPublishedDays(sql, fund, { upTo, since: addDays(since, -BASE_REACH_DAYS) }),
    distributions: fund.distributions,
  };
}

import { addDays } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import type { Sql } from '../platform/database/sql';
import { listDistributions, listPublishedDays } from './history.queries';
import { BASE_REACH_DAYS, chartedPart, describeDays, type DescribedDay } from './history.rules';

export async function readPeriodDays(
  sql: Sql,
  fund: FundTerms,
  period: ChartPeriod,
): Promise<DescribedDay[]> {
  const upTo = fund.navDate;
  if (upTo === null) return [];
  const since = addDays(periodStart(period, upTo), -BASE_REACH_DAYS);
  const days = await listPublishedDays(sql, fund, { since, upTo });
  const distributions = await listDistributions(sql, [fund.code]);
  return chartedPart(describeDays(fund.type, days, distributions), period);
}

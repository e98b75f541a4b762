import { addDays } from '@hecang/domain/calendar/business-date';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import type { Sql } from '../platform/database/sql';
import { listPublishedDays } from './history.queries';
import { BASE_REACH_DAYS, chartedPart, describeDays, type DescribedDay } from './history.rules';
import type { Listing } from './load-listings';

export async function readPeriodDays(
  sql: Sql,
  fund: Listing,
  period: ChartPeriod,
): Promise<DescribedDay[]> {
  const upTo = fund.navDate;
  if (upTo === null) return [];
  const since = addDays(periodStart(period, upTo), -BASE_REACH_DAYS);
  const days = await listPublishedDays(sql, fund, { since, upTo });
  return chartedPart(describeDays(fund.type, days, fund.distributions), period);
}

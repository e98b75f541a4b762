import { daysBetween } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { YIELD_DAYS } from '@hecang/domain/fund/seven-day-yield.rules';
import { positionAt } from '@hecang/domain/fund/total-return.rules';
import type { Sql } from '../platform/database/sql';
import { listDistributions, listPublishedDays } from './history.queries';
import { describeDays, type DescribedDay } from './history.rules';

/** From the day that a period's return is measured against, or the first day of a younger fund. */
export async function readPeriodDays(
  sql: Sql,
  fund: FundTerms,
  period: ChartPeriod,
): Promise<DescribedDay[]> {
  if (fund.navDate === null) return [];
  const start = periodStart(period, fund.navDate);
  const span = { upTo: fund.navDate, count: daysBetween(start, fund.navDate) + YIELD_DAYS };
  const published = await listPublishedDays(sql, fund, span);
  const days = describeDays(fund.type, published, await listDistributions(sql, [fund.code]));
  return days.slice(Math.max(positionAt(days, start), 0));
}

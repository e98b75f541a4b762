import { daysBetween } from '@hecang/domain/calendar/business-date';
import type { FundComparison } from '@hecang/domain/fund/fund-history.schema';
import type { ComparisonQuery } from '@hecang/domain/fund/fund-query.schema';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import type { Point } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { listReturnSeries } from '../market/return-series.queries';
import { Database } from '../platform/database/database';
import { BASE_REACH_DAYS, chartedPart, returnsSince } from './history.rules';
import { ReadFundUseCase } from './read-fund.usecase';

@Injectable()
export class CompareFundsUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly readFund: ReadFundUseCase,
  ) {}

  async execute(userId: string | undefined, query: ComparisonQuery): Promise<FundComparison> {
    const { codes, period } = query;
    const funds = await Promise.all(codes.map((code) => this.readFund.execute(userId, code)));
    const days = Math.max(...funds.map((fund) => lengthOf(period, fund))) + BASE_REACH_DAYS;
    const found = await listReturnSeries(this.db, codes, { end: this.calendar.today(), days });
    const lines = codes.map((code) => found.find(({ fundCode }) => fundCode === code)?.series);
    return { funds, points: onCommonDates(lines.map((line = []) => chartedPart(line, period))) };
  }
}

const lengthOf = (period: ChartPeriod, { navDate }: Fund): number =>
  navDate === null ? 0 : daysBetween(periodStart(period, navDate), navDate);

/** Lines start together, on the youngest fund's first day, so that they can be read against each other. */
function onCommonDates(lines: Point[][]): FundComparison['points'] {
  const start = lines.map((line) => line[0]?.date ?? '').reduce((a, b) => (a > b ? a : b));
  const readers = lines.map((line) => returnsSince(line, start));
  return [...new Set(lines.flat().map(({ date }) => date))]
    .filter((date) => date >= start)
    .sort()
    .map((date) => ({ date, returns: readers.map((returnOn) => returnOn(date)) }));
}

import type { FundComparison } from '@hecang/domain/fund/fund-history.schema';
import type { ComparisonQuery } from '@hecang/domain/fund/fund-query.schema';
import type { Point } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { returnsSince } from './history.rules';
import { readPeriodDays } from './period-days';
import { ReadFundUseCase } from './read-fund.usecase';

@Injectable()
export class CompareFundsUseCase {
  constructor(
    private readonly db: Database,
    private readonly readFund: ReadFundUseCase,
  ) {}

  async execute(userId: string | undefined, query: ComparisonQuery): Promise<FundComparison> {
    const funds = await Promise.all(query.codes.map((code) => this.readFund.execute(userId, code)));
    const lines = await Promise.all(
      funds.map((fund) => readPeriodDays(this.db, fund, query.period)),
    );
    return { funds, points: onCommonDates(lines) };
  }
}

/** Lines start together, on the youngest fund's first day, so that they can be read against each other. */
function onCommonDates(lines: Point[][]): FundComparison['points'] {
  const start = lines.map((line) => line[0]?.date ?? '').reduce((a, b) => (a > b ? a : b));
  const readers = lines.map((line) => returnsSince(line, start));
  return [...new Set(lines.flat().map(({ date }) => date))]
    .filter((date) => date >= start)
    .sort()
    .map((date) => ({ date, returns: readers.map((returnOn) => returnOn(date)) }));
}

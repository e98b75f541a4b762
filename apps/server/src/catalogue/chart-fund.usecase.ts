import type { FundChart } from '@hecang/domain/fund/fund-history.schema';
import type { ChartQuery } from '@hecang/domain/fund/fund-query.schema';
import type { IndexName } from '@hecang/domain/fund/quote.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { Catalogue } from './catalogue';
import { findIndex, listIndexCloses } from './index.queries';
import { indexReturnsSince } from './index.rules';
import type { Listing } from './load-listings';
import { readPeriodDays } from './period-days';

export const CSI_300 = '000300';

@Injectable()
export class ChartFundUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  async execute(userId: string | undefined, code: string, query: ChartQuery): Promise<FundChart> {
    const fund = await this.catalogue.require(userId, code);
    const index = await this.benchmarkOf(fund, query.index);
    const days = await readPeriodDays(this.db, fund, query.period);
    const [first, last] = [days[0], days.at(-1)];
    if (!first || !last) return { index, points: [] };

    const closes = index ? await listIndexCloses(this.db, index.code, first.date, last.date) : [];
    const indexReturnOn = indexReturnsSince(closes, first.date);
    const points = days.map((day) => ({
      totalReturn: toFraction(day.value / first.value - 1),
      indexReturn: indexReturnOn(day.date),
      ...day,
    }));
    return { index, points };
  }

  private async benchmarkOf(fund: Listing, chosen?: string): Promise<IndexName | null> {
    if (chosen) return orNotFound(await findIndex(this.db, chosen), '指数');
    if (fund.type === 'money') return null;
    return (await findIndex(this.db, fund.trackedIndexCode ?? CSI_300)) ?? null;
  }
}

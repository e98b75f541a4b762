import type { FundChart } from '@hecang/domain/fund/fund-history.schema';
import type { ChartQuery } from '@hecang/domain/fund/fund-query.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { Benchmarks, CSI_300 } from './benchmarks';
import { Catalogue } from './catalogue';
import { returnsSince } from './history.rules';
import type { Benchmark } from './index.queries';
import type { Listing } from './load-listings';
import { readPeriodDays } from './period-days';

@Injectable()
export class ChartFundUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly benchmarks: Benchmarks,
  ) {}

  async execute(userId: string | undefined, code: string, query: ChartQuery): Promise<FundChart> {
    const fund = await this.catalogue.require(userId, code);
    const index = await this.benchmarkOf(fund, query.index);
    const days = await readPeriodDays(this.db, fund, query.period);
    const [first] = days;
    if (!first) return { index, points: [] };

    const indexReturnOn = returnsSince(index?.closes ?? [], first.date);
    const points = days.map(({ date, nav, sevenDayYield, distribution, value }) => ({
      date,
      nav,
      sevenDayYield,
      distribution,
      totalReturn: toFraction(value / first.value - 1),
      indexReturn: indexReturnOn(date),
    }));
    return { index, points };
  }

  private async benchmarkOf(fund: Listing, chosen?: string): Promise<Benchmark | null> {
    if (chosen) return orNotFound(await this.benchmarks.find(chosen), '指数');
    if (fund.type === 'money') return null;
    return (await this.benchmarks.find(fund.trackedIndexCode ?? CSI_300)) ?? null;
  }
}

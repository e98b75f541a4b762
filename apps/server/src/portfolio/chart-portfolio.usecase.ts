import type { ChartPeriod } from '@hecang/domain/fund/period.rules';
import type { PortfolioChart } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { Benchmarks, CSI_300 } from '../catalogue/benchmarks';
import { changeSince, chartedPart, returnsSince } from '../catalogue/history.rules';
import { Database } from '../platform/database/database';
import { requirePortfolio } from './require-portfolio';
import { TrackRecords } from './track-records';

@Injectable()
export class ChartPortfolioUseCase {
  constructor(
    private readonly db: Database,
    private readonly trackRecords: TrackRecords,
    private readonly benchmarks: Benchmarks,
  ) {}

  async execute(id: string, period: ChartPeriod): Promise<PortfolioChart> {
    const portfolio = await requirePortfolio(this.db, id);
    const { series, rebalanceDates } = await this.trackRecords.of(portfolio);
    const index = (await this.benchmarks.find(CSI_300)) ?? null;
    const days = chartedPart(series, period);
    const [first] = days;
    if (!first) return { index, points: [], rebalanceDates };

    const indexReturnOn = returnsSince(index?.closes ?? [], first.date);
    const points = days.map((day) => ({
      date: day.date,
      totalReturn: changeSince(first, day),
      indexReturn: indexReturnOn(day.date),
    }));
    return { index, points, rebalanceDates };
  }
}

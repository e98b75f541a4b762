import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { positionAt } from '@hecang/domain/fund/total-return.rules';
import type { PortfolioChart } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { CSI_300 } from '../catalogue/chart-fund.usecase';
import { changeSince } from '../catalogue/history.rules';
import { findIndex, listIndexCloses } from '../catalogue/index.queries';
import { indexReturnsSince } from '../catalogue/index.rules';
import { Database } from '../platform/database/database';
import { requirePortfolio } from './require-portfolio';
import { TrackRecords } from './track-records';

@Injectable()
export class ChartPortfolioUseCase {
  constructor(
    private readonly db: Database,
    private readonly trackRecords: TrackRecords,
  ) {}

  async execute(id: string, period: ChartPeriod): Promise<PortfolioChart> {
    const portfolio = await requirePortfolio(this.db, id);
    const { series, rebalanceDates } = await this.trackRecords.of(portfolio);
    const index = (await findIndex(this.db, CSI_300)) ?? null;
    const last = series.at(-1);
    if (!last) return { index, points: [], rebalanceDates };

    const days = series.slice(Math.max(positionAt(series, periodStart(period, last.date)), 0));
    const [first = last] = days;
    const closes = await listIndexCloses(this.db, CSI_300, first.date, last.date);
    const indexReturnOn = indexReturnsSince(closes, first.date);
    const points = days.map((day) => ({
      date: day.date,
      totalReturn: changeSince(first, day),
      indexReturn: indexReturnOn(day.date),
    }));
    return { index, points, rebalanceDates };
  }
}

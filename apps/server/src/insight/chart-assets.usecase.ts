import { addDays, daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { ChartPeriod } from '@hecang/domain/fund/period.rules';
import type { AssetPoint } from '@hecang/domain/insight/profit.schema';
import type { Span } from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { fromFen } from './fen';
import { loadStandings } from './load-standings';
import { NavCache } from './nav-cache';
import { assetsAt, investedAt } from './profit.rules';
import { SpanReader } from './span-reader';

const MOST_STEPS = 366;

/** Every day of a year or less, and evenly spaced days of anything longer. */
function chartDates({ from, to }: Span): BusinessDate[] {
  const days = daysBetween(from, to);
  const stride = Math.max(days / MOST_STEPS, 1);
  const length = Math.min(days, MOST_STEPS) + 1;
  return Array.from({ length }, (_point, step) => addDays(from, Math.round(step * stride)));
}

/** Total assets against the money put in. The gap between the two is the total profit. */
@Injectable()
export class ChartAssetsUseCase {
  constructor(
    private readonly reader: SpanReader,
    private readonly navs: NavCache,
  ) {}

  execute(userId: string, period: ChartPeriod): Promise<AssetPoint[]> {
    return this.reader.overLast(userId, period, async (tx, span) => {
      const { advanceTo } = await loadStandings(tx, { userId, navs: this.navs }, span);
      return chartDates(span).map((date) => {
        const standing = advanceTo(date);
        return {
          date,
          assets: fromFen(assetsAt(standing)),
          invested: fromFen(investedAt(standing)),
        };
      });
    });
  }
}

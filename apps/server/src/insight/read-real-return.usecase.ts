import { daysBetween } from '@hecang/domain/calendar/business-date';
import type { ChartPeriod } from '@hecang/domain/fund/period.rules';
import { growthSeries, type Point } from '@hecang/domain/fund/total-return.rules';
import type { RealReturn } from '@hecang/domain/insight/real-return.schema';
import { spansOver, type Span } from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { Benchmarks, CSI_300 } from '../catalogue/benchmarks';
import { listDistributions, listPublishedDays } from '../catalogue/history.queries';
import type { Sql } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { findDailyFees } from './fee.queries';
import { NAV_SCALE } from './fen';
import type { HoldingHistory } from './history';
import { loadStandings, type Standings } from './load-standings';
import { NavCache } from './nav-cache';
import type { Standing } from './profit.rules';
import { compareReturns } from './real-return.rules';
import { SpanReader } from './span-reader';

/** A fund's NAVs, or a money fund's incomes, from the day before the span. */
async function publishedPoints(
  sql: Sql,
  { fund, prices }: HoldingHistory,
  span: Span,
): Promise<Point[]> {
  if (fund.type !== 'money') {
    const scale = Number(NAV_SCALE);
    return prices.dates.map((date, position) => ({
      date,
      value: Number(prices.navs[position]) / scale,
    }));
  }
  const count = daysBetween(span.from, span.to) + 2;
  const incomes = await listPublishedDays(sql, fund, { upTo: span.to, count });
  return incomes.map(({ date, value }) => ({ date, value: Number(value) }));
}

async function loadGrowths(
  sql: Sql,
  held: readonly HoldingHistory[],
  span: Span,
): Promise<Point[][]> {
  const codes = held.map(({ fund }) => fund.code);
  const distributions = groupBy(await listDistributions(sql, codes), (each) => each.fundCode);
  const growths: Point[][] = [];
  for (const history of held) {
    const { code, type } = history.fund;
    const points = await publishedPoints(sql, history, span);
    growths.push(growthSeries(type, points, distributions.get(code) ?? []));
  }
  return growths;
}

/** One at a time, since keeping years of standings costs more than working them out. */
function* everyDay({ opening, advanceTo }: Standings, span: Span): Generator<Standing> {
  yield opening;
  for (const day of spansOver(span, 'daily')) yield advanceTo(day.to);
}

/** What the investor's money earned in funds, beside what those funds and the index did. */
@Injectable()
export class ReadRealReturnUseCase {
  constructor(
    private readonly reader: SpanReader,
    private readonly navs: NavCache,
    private readonly benchmarks: Benchmarks,
  ) {}

  async execute(userId: string, period: ChartPeriod): Promise<RealReturn> {
    const index = await this.benchmarks.find(CSI_300);
    return this.reader.overLast(userId, period, async (tx, span) => {
      const standings = await loadStandings(tx, { userId, navs: this.navs }, span);
      const { opening } = standings;
      const held = opening.holdings.map(({ history }) => history);
      const comparison = compareReturns({
        growths: await loadGrowths(tx, held, span),
        fees: await findDailyFees(tx, userId, span),
        index: index?.closes ?? [],
        days: everyDay(standings, span),
      });
      return { comparison };
    });
  }
}

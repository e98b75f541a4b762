import type { Profits, ProfitsQuery } from '@hecang/domain/insight/profit.schema';
import {
  clampSpan,
  isEmptySpan,
  spansOver,
  type SpanUnit,
} from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { wholePage } from '../platform/database/page';
import { fromFen } from './fen';
import { loadStandings } from './load-standings';
import { NavCache } from './nav-cache';
import { SpanReader } from './span-reader';

@Injectable()
export class ListProfitsUseCase {
  constructor(
    private readonly reader: SpanReader,
    private readonly navs: NavCache,
  ) {}

  execute(userId: string, unit: SpanUnit, { fundCode, ...wanted }: ProfitsQuery): Promise<Profits> {
    return this.reader.over(userId, wanted, async (tx, span, { from: firstDate }) => {
      if (isEmptySpan(span)) return { ...wholePage([]), total: '0.00', firstDate };
      const { opening, advanceTo } = await loadStandings(
        tx,
        { userId, fundCode, navs: this.navs },
        span,
      );
      let soFar = opening.profit;
      const items = spansOver(span, unit).map((part) => {
        const before = soFar;
        soFar = advanceTo(clampSpan(part, span).to).profit;
        return { date: part.from, profit: fromFen(soFar - before) };
      });
      return { ...wholePage(items), total: fromFen(soFar - opening.profit), firstDate };
    });
  }
}

import type { ProfitSource, SpanQuery } from '@hecang/domain/insight/profit.schema';
import { isEmptySpan } from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { fromFen } from './fen';
import { loadEnds } from './load-standings';
import { holdingProfits, type Ends } from './profit.rules';
import { SpanReader } from './span-reader';

const NO_FUND = { fundCode: null, fundName: null, portfolioId: null };

function sourcesBetween({ opening, closing }: Ends): ProfitSource[] {
  const funds = holdingProfits({ opening, closing }).map(
    ({ history: { holding, fund }, profit }) => ({
      kind: 'fund' as const,
      fundCode: fund.code,
      fundName: fund.name,
      portfolioId: holding.portfolioId,
      profit,
    }),
  );
  const savings = [
    { ...NO_FUND, kind: 'cash', profit: closing.cashIncome - opening.cashIncome },
    { ...NO_FUND, kind: 'deposits', profit: closing.depositInterest - opening.depositInterest },
  ] as const;
  return [...funds, ...savings.filter(({ profit }) => profit !== 0n)]
    .sort((a, b) => Number(b.profit - a.profit))
    .map((source) => ({ ...source, profit: fromFen(source.profit) }));
}

/** Where a span's profit came from, best first. */
@Injectable()
export class ListProfitSourcesUseCase {
  constructor(private readonly reader: SpanReader) {}

  execute(userId: string, wanted: SpanQuery): Promise<ProfitSource[]> {
    return this.reader.over(userId, wanted, async (tx, span) =>
      isEmptySpan(span) ? [] : sourcesBetween(await loadEnds(tx, userId, span)),
    );
  }
}

import type { Estimate } from '@hecang/domain/fund/quote.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from './catalogue';
import { QuoteBoard } from './quote-board';

@Injectable()
export class ListEstimatesUseCase {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly quotes: QuoteBoard,
  ) {}

  async execute(userId: string | undefined, codes: readonly string[]): Promise<Estimate[]> {
    const funds = await this.catalogue.find(userId, codes);
    const quoteOf = await this.quotes.read();
    return funds.map((fund) => ({ code: fund.code, ...quoteOf(fund) }));
  }
}

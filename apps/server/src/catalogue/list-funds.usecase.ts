import { PAGE_SIZE } from '@hecang/domain/api/page.schema';
import type { FundQuery } from '@hecang/domain/fund/fund-query.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from './catalogue';
import { QuoteBoard } from './quote-board';
import type { ListingPage } from './write-fund-page';

@Injectable()
export class ListFundsUseCase {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly quotes: QuoteBoard,
  ) {}

  async execute(
    userId: string | undefined,
    { cursor, ...criteria }: FundQuery,
  ): Promise<ListingPage> {
    const funds = await this.catalogue.select(userId, criteria);
    const start = Number(cursor ?? 0);
    const end = start + (criteria.codes?.length ?? PAGE_SIZE);
    return {
      items: funds.slice(start, end),
      quoteOf: await this.quotes.read(criteria.period),
      nextCursor: end < funds.length ? String(end) : null,
      total: funds.length,
    };
  }
}

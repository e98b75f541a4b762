import { PAGE_SIZE } from '@hecang/domain/api/page.schema';
import type { FundQuery } from '@hecang/domain/fund/fund-query.schema';
import type { FundPage } from '@hecang/domain/fund/fund.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from './catalogue';
import { EstimateBoard } from './estimate-board';

@Injectable()
export class ListFundsUseCase {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly estimates: EstimateBoard,
  ) {}

  async execute(userId: string | undefined, { cursor, ...criteria }: FundQuery): Promise<FundPage> {
    const funds = await this.catalogue.select(userId, criteria);
    const start = Number(cursor ?? 0);
    const end = start + (criteria.codes?.length ?? PAGE_SIZE);
    return {
      items: await this.estimates.quote(funds.slice(start, end), criteria.period),
      nextCursor: end < funds.length ? String(end) : null,
      total: funds.length,
    };
  }
}

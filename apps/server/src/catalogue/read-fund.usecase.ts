import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Catalogue } from './catalogue';
import { readProfile } from './profile.queries';
import { QuoteBoard } from './quote-board';

@Injectable()
export class ReadFundUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly quotes: QuoteBoard,
  ) {}

  async execute(userId: string | undefined, code: string): Promise<FundDetail> {
    const fund = await this.catalogue.require(userId, code);
    const quoteOf = await this.quotes.read();
    return {
      otherClassCode: await this.catalogue.otherClassCode(fund),
      ...fund,
      ...quoteOf(fund),
      ...(await readProfile(this.db, code)),
    };
  }
}

import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { Catalogue } from './catalogue';
import { EstimateBoard } from './estimate-board';
import { listTopHoldings, readProfile } from './profile.queries';

@Injectable()
export class ReadFundUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly estimates: EstimateBoard,
  ) {}

  async execute(userId: string | undefined, code: string): Promise<FundDetail> {
    const [fund] = await this.estimates.quote(await this.catalogue.find(userId, [code]));
    return {
      ...orNotFound(fund, '基金'),
      ...(await readProfile(this.db, code)),
      topHoldings: await listTopHoldings(this.db, code),
    };
  }
}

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
    const [quoted] = await this.estimates.quote(await this.catalogue.find(userId, [code]));
    const fund = orNotFound(quoted, '基金');
    return {
      ...fund,
      ...(await readProfile(this.db, code)),
      otherClassCode: await this.catalogue.otherClassCode(fund),
      topHoldings: await listTopHoldings(this.db, code),
    };
  }
}

import type { NavReview } from '@hecang/domain/market-import/flagged-nav.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/sql';
import { Refusal } from '../../platform/http/refusal';
import { AnnounceMarketChangeUseCase } from '../announce-market-change.usecase';
import { lockMarket } from '../market-change.queries';
import type { NavKey } from '../nav-flag.queries';
import { clearExplainedFlags } from '../nav-flags';
import { saveReviewedNav } from './flagged-nav.queries';

/** A flagged NAV has priced no order, so it is free to change. */
@Injectable()
export class ReviewNavUseCase {
  constructor(private readonly announceChange: AnnounceMarketChangeUseCase) {}

  /** Answers with the NAV as it was imported. */
  async execute(tx: Transaction, key: NavKey, review: NavReview): Promise<Decimal> {
    await lockMarket(tx);
    const imported = await saveReviewedNav(tx, key, review);
    if (!imported) throw new Refusal('NAV_NOT_FLAGGED', '该净值已不在待复核之列', 409);
    await clearExplainedFlags(tx, [key.fundCode]);
    await this.announceChange.execute(tx);
    return imported.nav;
  }
}

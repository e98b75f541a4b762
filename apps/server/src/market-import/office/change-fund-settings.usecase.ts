import type { FundSettings } from '@hecang/domain/market-import/fund-settings.schema';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/sql';
import { orNotFound } from '../../platform/http/refusal';
import { LiveEvents } from '../../platform/live-events';
import { AnnounceMarketChangeUseCase } from '../announce-market-change.usecase';
import { describeFundChange } from '../kind/fund-change.rules';
import { findFundRecords, saveFundRecords } from '../kind/fund.queries';
import { lockMarket } from '../market-change.queries';

@Injectable()
export class ChangeFundSettingsUseCase {
  constructor(
    private readonly announceChange: AnnounceMarketChangeUseCase,
    private readonly live: LiveEvents,
  ) {}

  /** Answers with what changed, in words. */
  async execute(tx: Transaction, code: string, settings: FundSettings): Promise<string> {
    await lockMarket(tx);
    const stored = orNotFound((await findFundRecords(tx, [code])).get(code), '基金');
    const fund = { ...stored, ...settings };
    const change = describeFundChange(stored, fund);
    if (!change) return '没有改动';
    await saveFundRecords(tx, [fund]);
    await this.announceChange.execute(tx);
    await this.live.toEveryone(tx, '/funds');
    return `${change.before} → ${change.after}`;
  }
}

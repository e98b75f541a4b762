import { Injectable } from '@nestjs/common';
import { MARKET_TOPIC } from '../market/market-topics';
import { raiseMarketVersion } from '../market/market-version.queries';
import { Broadcast } from '../platform/database/broadcast';
import type { Transaction } from '../platform/database/sql';

/** Ends a transaction that changed market data: day runs are made again, and caches reload. */
@Injectable()
export class AnnounceMarketChangeUseCase {
  constructor(private readonly broadcast: Broadcast) {}

  async execute(tx: Transaction): Promise<void> {
    await raiseMarketVersion(tx);
    await this.broadcast.send(tx, MARKET_TOPIC);
  }
}

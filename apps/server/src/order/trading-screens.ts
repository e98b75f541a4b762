import { Injectable } from '@nestjs/common';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';

const PATHS = ['/orders', '/holdings', '/cash'];

/** Tells open screens that trading changed these investors' orders, units or money. */
@Injectable()
export class TradingScreens {
  constructor(private readonly live: LiveEvents) {}

  async refresh(tx: Transaction, userIds: readonly string[]): Promise<void> {
    for (const path of PATHS) await this.live.toInvestors(tx, userIds, path);
  }
}

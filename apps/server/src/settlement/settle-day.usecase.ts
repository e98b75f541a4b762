import { Readable } from 'node:stream';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable, Logger } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import type { NavKey } from '../market-import/nav-flag.queries';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Database } from '../platform/database/database';
import { CHUNKS_AT_ONCE, InvestorBatches, type BatchWork } from '../platform/investor-batches';
import { SettleInvestorsUseCase, type Settled } from './settle-investors.usecase';
import { findInvestorsDue, findInvestorIdRange, type IdRange } from './settlement.queries';

const INVESTORS_PER_CHUNK = 200;

function* chunksOf(all: IdRange): Generator<IdRange> {
  for (let from = all.from; from <= all.to; from += INVESTORS_PER_CHUNK) {
    yield { from, to: from + INVESTORS_PER_CHUNK - 1 };
  }
}

/**
 * Works through orders, dividends, splits and money-fund income. Each chunk commits whole and
 * leaves nothing due behind, so the run can be repeated, or killed and begun again.
 */
@Injectable()
export class SettleDayUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly calendar: Calendar,
    private readonly settleInvestors: SettleInvestorsUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  async execute(day: BusinessDate): Promise<void> {
    const calendar = this.calendar.trading;
    const run = { day, calendar, isTradingDay: calendar.isTradingDay(day) };
    const missing = new Map<string, NavKey>();
    const work: BatchWork<Settled> = {
      name: 'orders',
      apply: (tx, userIds) => this.settleInvestors.execute(tx, run, userIds),
      afterCommit: async ({ missingNavs, refundIds }) => {
        for (const key of missingNavs) missing.set(key.fundCode + key.date, key);
        await this.sendTransfers.execute(refundIds);
      },
    };
    await Readable.from(chunksOf(await findInvestorIdRange(this.db))).forEach(
      async (range: IdRange) =>
        this.batches.runChunk(await findInvestorsDue(this.db, day, range), work),
      { concurrency: CHUNKS_AT_ONCE },
    );
    for (const { fundCode, date } of missing.values()) {
      Logger.warn(`Orders wait for the NAV of ${fundCode} on ${date}`, 'Settlement');
    }
  }
}

import { Readable } from 'node:stream';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable, Logger } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import type { NavKey } from '../market-import/nav-flag.queries';
import { Database } from '../platform/database/database';
import type { RunDate } from './books';
import { SettleInvestorsUseCase } from './settle-investors.usecase';
import { findInvestorsDue, findInvestorIdRange, type IdRange } from './settlement.queries';

const INVESTORS_PER_CHUNK = 200;
const CHUNKS_AT_ONCE = 3;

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
    private readonly calendar: Calendar,
    private readonly settleInvestors: SettleInvestorsUseCase,
  ) {}

  async execute(day: BusinessDate): Promise<void> {
    const calendar = this.calendar.trading;
    const run = { day, calendar, isTradingDay: calendar.isTradingDay(day) };
    const missing = new Map<string, NavKey>();
    await Readable.from(chunksOf(await findInvestorIdRange(this.db))).forEach(
      async (range: IdRange) => {
        for (const key of await this.settle(run, range)) missing.set(key.fundCode + key.date, key);
      },
      { concurrency: CHUNKS_AT_ONCE },
    );
    for (const { fundCode, date } of missing.values()) {
      Logger.warn(`Orders wait for the NAV of ${fundCode} on ${date}`, 'Settlement');
    }
  }

  private async settle(run: RunDate, range: IdRange): Promise<NavKey[]> {
    const userIds = await findInvestorsDue(this.db, run.day, range);
    if (userIds.length === 0) return [];
    return this.db.transaction((tx) => this.settleInvestors.execute(tx, run, userIds));
  }
}

import { Readable } from 'node:stream';
import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Inject, Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { SETTINGS, type Settings } from '../platform/settings';
import {
  findUnreadEntries,
  listAccrualsBehind,
  listInvestorIds,
  saveAccruals,
} from './accrual.queries';
import { catchUp, incomeDays } from './accrual.rules';
import { listYields } from './cash-yield.queries';

const CHUNK_SIZE = 500;
const CHUNKS_AT_ONCE = 3;

/** Credits every account with the income of each day before the run's own. */
@Injectable()
export class CreditCashIncomeUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly live: LiveEvents,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async execute(runDate: BusinessDate): Promise<void> {
    await Readable.from(this.chunks()).forEach(
      (userIds: string[]) => this.db.transaction((tx) => this.credit(tx, userIds, runDate)),
      { concurrency: CHUNKS_AT_ONCE },
    );
    await this.live.toEveryone(this.db, '/cash');
  }

  private async *chunks(): AsyncGenerator<string[]> {
    for (let afterId: string | undefined = '0'; afterId !== undefined;) {
      const userIds = await listInvestorIds(this.db, afterId, CHUNK_SIZE);
      yield userIds;
      afterId = userIds[CHUNK_SIZE - 1];
    }
  }

  private async credit(tx: Transaction, userIds: string[], runDate: BusinessDate): Promise<void> {
    await lockInvestors(tx, userIds);
    const stored = await listAccrualsBehind(tx, userIds, addDays(runDate, -1));
    const [oldest] = stored.map((accrual) => accrual.accruedThrough).sort();
    if (oldest === undefined) return;

    const yields = await listYields(tx, this.settings.CASH_FUND_CODE, oldest, runDate);
    const days = incomeDays(this.calendar.trading, yields, oldest, runDate);
    const unread = await findUnreadEntries(tx, userIds);
    const changed = stored
      .map((accrual) => catchUp(accrual, unread.get(accrual.userId) ?? [], days))
      .filter(({ accrual }, index) => accrual !== stored[index]);

    const entries = changed.flatMap((result) => result.entries);
    const accruals = changed.map((result) => result.accrual);
    await postEntries(tx, this.clock.now(), entries);
    await saveAccruals(tx, accruals);
  }
}

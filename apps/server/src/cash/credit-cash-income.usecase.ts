import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Inject, Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { holdMarketStill } from '../market-import/market-change.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';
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
import { markDaysPaid } from './paid-income.queries';

/** Credits every account with the income of each day before the run's own. */
@Injectable()
export class CreditCashIncomeUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly live: LiveEvents,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async execute(runDate: BusinessDate): Promise<void> {
    await this.batches.run(await listInvestorIds(this.db), {
      name: 'cashIncome',
      apply: (tx, userIds) => this.credit(tx, userIds, runDate),
    });
    await this.live.toEveryone(this.db, '/cash');
  }

  private async credit(tx: Transaction, userIds: string[], runDate: BusinessDate): Promise<void> {
    await holdMarketStill(tx);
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
    const paidDays = entries.flatMap((entry) => entry.valueDate ?? []);
    await markDaysPaid(tx, this.settings.CASH_FUND_CODE, paidDays);
  }
}

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { settleTermOrders } from '../order/term-order.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { InvestorBatches } from '../platform/investor-batches';
import { LiveEvents } from '../platform/live-events';
import { listOwnersOfDueDeposits, markMatured } from './deposit.queries';
import { CHANGED_PATHS, maturityEntries, maturityNotice } from './deposit.rules';

/** Pays the principal and interest of every deposit that is due into its owner's cash account. */
@Injectable()
export class MatureDepositsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    await this.batches.run(await listOwnersOfDueDeposits(this.db, date), {
      name: 'deposits',
      apply: (tx, userIds) => this.mature(tx, date, userIds),
    });
  }

  private async mature(tx: Transaction, date: BusinessDate, userIds: string[]): Promise<void> {
    await lockInvestors(tx, userIds);
    const now = this.clock.now();
    const matured = await markMatured(tx, date, userIds);
    const ids = matured.map((deposit) => deposit.id);
    await postEntries(tx, now, matured.flatMap(maturityEntries));
    await settleTermOrders(tx, now, ids);
    await this.notify.execute(tx, matured.map(maturityNotice));
    for (const path of CHANGED_PATHS) await this.live.toInvestors(tx, userIds, path);
  }
}

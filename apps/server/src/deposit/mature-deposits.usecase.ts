import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { settleTermOrders } from '../order/term-order.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { listDueDeposits, markMatured } from './deposit.queries';
import { CHANGED_PATHS, maturityEntries, maturityNotice } from './deposit.rules';

const CHUNK_SIZE = 500;

/** Pays the principal and interest of every deposit that is due into its owner's cash account. */
@Injectable()
export class MatureDepositsUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    for (;;) {
      const due = await listDueDeposits(this.db, date, CHUNK_SIZE);
      if (due.length === 0) return;
      const [ids, userIds] = [due.map(({ id }) => id), due.map(({ userId }) => userId)];
      await this.db.transaction((tx) => this.mature(tx, ids, userIds));
    }
  }

  private async mature(tx: Transaction, ids: string[], userIds: string[]): Promise<void> {
    await lockInvestors(tx, userIds);
    const now = this.clock.now();
    const matured = await markMatured(tx, ids);
    await postEntries(tx, now, matured.flatMap(maturityEntries));
    await settleTermOrders(tx, now, ids);
    await this.notify.execute(tx, matured.map(maturityNotice));
    for (const path of CHANGED_PATHS) await this.live.toInvestors(tx, userIds, path);
  }
}

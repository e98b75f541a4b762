import { Injectable } from '@nestjs/common';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import { holdMarketStill } from '../market-import/market-change.queries';
import type { NavKey } from '../market-import/nav-flag.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { ChangeOrdersUseCase } from '../order/change-orders.usecase';
import { TradingScreens } from '../order/trading-screens';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { readBooks, type Books, type RunDate } from './books';
import { cashEntryFor, noticesFor } from './distribution-outcome.rules';
import { insertOverpayments } from './overpayment.queries';
import { Settlement } from './settlement';

export interface Settled {
  /** Those that were needed. */
  missingNavs: NavKey[];
  /** Transfers to send after the commit, for card buys that failed. */
  refundIds: string[];
}

/** One chunk of the morning run: it reads in bulk, decides in memory and writes in bulk. */
@Injectable()
export class SettleInvestorsUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly screens: TradingScreens,
    private readonly changeOrders: ChangeOrdersUseCase,
  ) {}

  async execute(tx: Transaction, run: RunDate, userIds: readonly string[]): Promise<Settled> {
    await holdMarketStill(tx);
    await lockInvestors(tx, userIds);
    const books = await readBooks(tx, run, userIds);
    const { changes, missingNavs, oversales } = new Settlement(books).run();
    await books.positions.save(tx);
    await this.payDistributions(tx, books);
    await insertOverpayments(tx, oversales);
    const refundIds = await this.changeOrders.execute(tx, [...changes.values()]);
    return { missingNavs, refundIds };
  }

  private async payDistributions(tx: Transaction, { positions, fundOf }: Books): Promise<void> {
    const received = positions
      .all()
      .flatMap((position) => position.entries.filter((entry) => !entry.orderId))
      .map((entry) => ({ ...entry, name: fundOf(entry.fundCode).name }));
    const userIds = received.map((entry) => entry.userId);
    await postEntries(tx, this.clock.now(), received.map(cashEntryFor));
    await this.notify.execute(tx, received.flatMap(noticesFor));
    await this.screens.refresh(tx, userIds);
  }
}

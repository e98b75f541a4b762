import { Injectable } from '@nestjs/common';
import { postEntries } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { insertTransfers } from '../payment/transfer.queries';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import type { FundOrder } from './fund-order';
import type { OrderChange } from './order-change.rules';
import { orderNotice } from './order-notice.rules';
import { updateOrders } from './order.queries';
import { OrdersFinishedEvent } from './orders-finished.event';
import { TradingScreens } from './trading-screens';

const finishesNow = ({ status, finishedAt }: FundOrder): boolean =>
  finishedAt === null && status !== 'submitted' && status !== 'confirmed';

/** Writes orders' next states in bulk, with all that follows. Their investors must be locked. */
@Injectable()
export class ChangeOrdersUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly notify: NotifyUseCase,
    private readonly screens: TradingScreens,
    private readonly ordersFinished: OrdersFinishedEvent,
  ) {}

  /** Answers with the transfers to send after the commit. */
  async execute(tx: Transaction, changes: readonly OrderChange[]): Promise<string[]> {
    if (changes.length === 0) return [];
    const now = this.clock.now();
    const finishedAt = now.toISOString();
    const orders = changes.map((change) => change.order);
    const finished = orders.filter(finishesNow).map((order) => ({ ...order, finishedAt }));
    const entries = changes.flatMap((change) => change.entries ?? []);
    const transfers = changes.flatMap((change) => change.transfer ?? []);
    const notices = changes.filter(({ notify }) => notify).map(({ order }) => orderNotice(order));
    const userIds = orders.map((order) => order.userId);

    await updateOrders(tx, [...finished, ...orders.filter((order) => !finishesNow(order))]);
    await postEntries(tx, now, entries);
    await this.notify.execute(tx, notices);
    await this.screens.refresh(tx, userIds);
    if (finished.length > 0) await this.ordersFinished.emit(tx, finished);
    return insertTransfers(tx, now, transfers);
  }
}

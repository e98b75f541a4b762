import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { OrdersFinishedEvent } from '../order/orders-finished.event';
import type { Transfer } from '../payment/transfer.queries';
import { TransfersResolvedEvent } from '../payment/transfers-resolved.event';
import type { Transaction } from '../platform/database/sql';
import { PlanChanges } from './plan-changes';
import { findPlansOfOrders } from './plan.queries';
import { afterDebit } from './run-outcome.rules';
import type { PlanChange } from './stored-plan';

/** Follows what becomes of the orders that plans placed. */
@Injectable()
export class PlanOrderListener {
  constructor(
    private readonly calendar: Calendar,
    private readonly changes: PlanChanges,
    transfersResolved: TransfersResolvedEvent,
    ordersFinished: OrdersFinishedEvent,
  ) {
    transfersResolved.listen((tx, transfers) => this.countDebits(tx, transfers));
    ordersFinished.listen((tx, orders) => {
      const userIds = orders.filter(({ kind }) => kind === 'plan').map(({ userId }) => userId);
      return changes.refreshScreens(tx, userIds);
    });
  }

  private async countDebits(tx: Transaction, transfers: readonly Transfer[]): Promise<void> {
    const buys = transfers.filter(({ purpose }) => purpose === 'buy');
    if (buys.length === 0) return;
    const debits = new Map(buys.map((debit) => [debit.subjectId, debit]));
    const today = this.calendar.today();
    // A bank that was out of reach can answer for several runs of one plan at once.
    const changes = new Map<string, PlanChange>();
    for (const { orderId, ...stored } of await findPlansOfOrders(tx, [...debits.keys()])) {
      const plan = changes.get(stored.id)?.plan ?? stored;
      const debit = debits.get(orderId) as Transfer;
      if (plan.status === 'active') changes.set(plan.id, afterDebit(plan, debit, today));
    }
    await this.changes.save(tx, [...changes.values()]);
  }
}

import { reasonNotCancellable } from '@hecang/domain/order/cancellation.rules';
import { Injectable } from '@nestjs/common';
import { Positions } from '../holding/positions';
import { lockInvestor } from '../ledger/ledger.queries';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { orNotFound, refuseFault } from '../platform/http/refusal';
import { ChangeOrdersUseCase } from './change-orders.usecase';
import { abandonOrder } from './order-change.rules';
import { findOrder } from './order-history.queries';
import { findFundOrders } from './order.queries';

const CANCELLED = { status: 'cancelled', reason: null } as const;

/** Money only goes back to where it came from, so it takes no password. A repeat does nothing. */
@Injectable()
export class CancelOrderUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly changeOrders: ChangeOrdersUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  execute(userId: string, id: string): Promise<void> {
    return this.together(userId, async (tx) => {
      const order = orNotFound(await findOrder(tx, userId, id), '订单');
      if (order.status === 'cancelled') return [];
      refuseFault('NOT_CANCELLABLE', reasonNotCancellable(order, this.clock.now()));
      return [id, order.linkedOrderId ?? id];
    });
  }

  /** Cancels the orders that `choose` finds cancellable under the investor's lock. */
  async together(userId: string, choose: (tx: Transaction) => Promise<string[]>): Promise<void> {
    const refunds = await this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      const legs = await findFundOrders(tx, await choose(tx));
      const positions = await Positions.load(tx, legs);
      const changes = legs.map((leg) => abandonOrder(leg, CANCELLED, positions));
      await positions.save(tx);
      return this.changeOrders.execute(tx, changes);
    });
    await this.sendTransfers.execute(refunds);
  }
}

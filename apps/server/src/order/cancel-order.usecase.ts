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

  async execute(userId: string, id: string): Promise<void> {
    const refunds = await this.db.transaction((tx) => this.cancel(tx, userId, id));
    await this.sendTransfers.execute(refunds);
  }

  private async cancel(tx: Transaction, userId: string, id: string): Promise<string[]> {
    await lockInvestor(tx, userId);
    const order = orNotFound(await findOrder(tx, userId, id), '订单');
    if (order.status === 'cancelled') return [];
    refuseFault('NOT_CANCELLABLE', reasonNotCancellable(order, this.clock.now()));

    const legs = await findFundOrders(tx, [id, order.linkedOrderId ?? id]);
    const positions = await Positions.load(tx, legs);
    const changes = legs.map((leg) => abandonOrder(leg, CANCELLED, positions));
    await positions.save(tx);
    return this.changeOrders.execute(tx, changes);
  }
}

import { reasonNotCancellableTogether } from '@hecang/domain/order/cancellation.rules';
import { Injectable } from '@nestjs/common';
import { CancelOrderUseCase } from '../order/cancel-order.usecase';
import { Clock } from '../platform/clock.port';
import { refuseFault } from '../platform/http/refusal';
import { readTrade } from './read-trades';

/** Cancels every leg that is still open, or none. A repeat does nothing. */
@Injectable()
export class CancelTradeUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly cancelOrder: CancelOrderUseCase,
  ) {}

  execute(userId: string, id: string): Promise<void> {
    return this.cancelOrder.together(userId, async (tx) => {
      const { legs } = await readTrade(tx, userId, id);
      if (legs.some((leg) => leg.status === 'cancelled')) return [];
      refuseFault('NOT_CANCELLABLE', reasonNotCancellableTogether(legs, this.clock.now()));
      return legs.filter((leg) => leg.status === 'submitted').map((leg) => leg.id);
    });
  }
}

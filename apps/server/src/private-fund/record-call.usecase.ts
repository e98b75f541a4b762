import { reasonNotCallable } from '@hecang/domain/private-fund/subscription.rules';
import {
  CALL_OUTCOME_NAMES,
  type CallRecord,
  type Subscription,
} from '@hecang/domain/private-fund/subscription.schema';
import { Injectable } from '@nestjs/common';
import { PlaceOrdersUseCase } from '../order/place-orders.usecase';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { refuseFault } from '../platform/http/refusal';
import type { StaffActor } from '../staff/staff-actor';
import { insertCall } from './call.queries';
import { SubscriptionProgress } from './subscription-progress';
import { orderFor, type Ending } from './subscription.rules';

/** The call-back, which is the only way that a request becomes an order. */
@Injectable()
export class RecordCallUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly placeOrders: PlaceOrdersUseCase,
    private readonly progress: SubscriptionProgress,
  ) {}

  execute(staff: StaffActor, id: string, call: CallRecord): Promise<Subscription> {
    const detail = CALL_OUTCOME_NAMES[call.outcome];
    const note = { action: '记录私募回访', subject: `认购申请 ${id}`, detail };
    return staff.audited<Subscription>(
      ({ userId }) => ({ ...note, investorId: userId }),
      async (tx) => {
        const request = await this.progress.lock(tx, id);
        const now = this.clock.now();
        refuseFault('NOT_CALLABLE', reasonNotCallable(request, now));
        await insertCall(tx, now, { ...call, subscriptionId: id, staffId: staff.id });
        if (call.outcome === 'unreachable') return request;
        return this.progress.finish(tx, request, () =>
          call.outcome === 'confirmed' ? this.order(tx, request) : { status: 'declined' },
        );
      },
    );
  }

  private async order(tx: Transaction, request: Subscription): Promise<Ending> {
    const [result] = (await this.placeOrders.execute(tx, [orderFor(request)])).results;
    return typeof result === 'string'
      ? { status: 'ordered', orderId: result }
      : { status: 'failed', reason: result?.message };
  }
}

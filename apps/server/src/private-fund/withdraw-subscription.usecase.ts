import { reasonNotWithdrawable } from '@hecang/domain/private-fund/subscription.rules';
import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import { Injectable } from '@nestjs/common';
import { lockInvestor } from '../ledger/ledger.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { orNotFound, refuseFault } from '../platform/http/refusal';
import { SubscriptionProgress } from './subscription-progress';
import { findOwnSubscription } from './subscription.queries';

/** Like cancelling an order, it takes no password, and a repeat does nothing. */
@Injectable()
export class WithdrawSubscriptionUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly progress: SubscriptionProgress,
  ) {}

  execute(userId: string, id: string): Promise<Subscription> {
    return this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      const request = orNotFound(await findOwnSubscription(tx, userId, id), '认购申请');
      if (request.status === 'withdrawn') return request;
      refuseFault('NOT_WITHDRAWABLE', reasonNotWithdrawable(request, this.clock.now()));
      return this.progress.finish(tx, request, () => ({ status: 'withdrawn' }));
    });
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { InvestorBatches } from '../platform/investor-batches';
import { SubscriptionProgress } from './subscription-progress';
import { listDueSubscriptions, markAwaitingCall } from './subscription.queries';

/** Queues requests for their call-back when the cooling-off ends, and lapses those that got none. */
@Injectable()
export class AdvanceSubscriptionsUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly progress: SubscriptionProgress,
  ) {}

  async execute(now: Date): Promise<void> {
    const due = groupBy(await listDueSubscriptions(this.db, now), (request) => request.userId);
    await this.batches.run([...due.keys()], {
      name: 'privateSubscriptions',
      chunkSize: 1,
      apply: async (tx, userIds) => {
        const requests = userIds.flatMap((userId) => due.get(userId) ?? []);
        for (const { id } of requests) await this.advance(tx, id, now);
      },
    });
  }

  private async advance(tx: Transaction, id: string, now: Date): Promise<void> {
    const request = await this.progress.lock(tx, id);
    if (request.finishedAt) return;
    if (now >= new Date(request.lapsesAt)) {
      await this.progress.finish(tx, request, () => ({ status: 'lapsed' }));
    } else {
      await markAwaitingCall(tx, id);
      await this.progress.announce(tx, { ...request, status: 'awaitingCall' });
    }
  }
}

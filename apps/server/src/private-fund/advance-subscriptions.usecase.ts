import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { SubscriptionProgress } from './subscription-progress';
import { listDueSubscriptions, markAwaitingCall } from './subscription.queries';

const CHUNK_SIZE = 200;

/** Queues requests for their call-back when the cooling-off ends, and lapses those that got none. */
@Injectable()
export class AdvanceSubscriptionsUseCase {
  constructor(
    private readonly db: Database,
    private readonly progress: SubscriptionProgress,
  ) {}

  async execute(now: Date): Promise<void> {
    for (;;) {
      const due = await listDueSubscriptions(this.db, now, CHUNK_SIZE);
      for (const { id } of due) await this.db.transaction((tx) => this.advance(tx, id, now));
      if (due.length < CHUNK_SIZE) return;
    }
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

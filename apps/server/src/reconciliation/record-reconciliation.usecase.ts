import { dateOf } from '@hecang/domain/calendar/business-date';
import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Outbox, type Enqueue } from '../platform/outbox';
import { ReconcileUseCase } from './reconcile.usecase';
import { findLatestReconciliation, insertReconciliation } from './reconciliation.queries';

/** Reconciles, and keeps the result for staff. */
@Injectable()
export class RecordReconciliationUseCase {
  private readonly enqueue: Enqueue<object>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reconcile: ReconcileUseCase,
    outbox: Outbox,
  ) {
    this.enqueue = outbox.define('daily-reconciliation', async () => {
      const latest = await findLatestReconciliation(db);
      if (!latest || dateOf(latest.ranAt) < dateOf(clock.now())) await this.execute();
    });
  }

  async execute(): Promise<void> {
    const ranAt = this.clock.now();
    const differences = await this.reconcile.execute();
    await insertReconciliation(this.db, ranAt, differences);
    if (differences.length > 0) {
      Logger.error(`Differences found: ${differences.length}`, 'Reconciliation');
    }
  }

  /** It reads every record, so it runs as a job, once a day, and holds up no day run. */
  scheduleDaily(): Promise<void> {
    return this.enqueue(this.db, [{}]);
  }
}

import type { Application } from '@hecang/domain/private-fund/application.schema';
import { Injectable } from '@nestjs/common';
import { setHnwStatus } from '../account/account.queries';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';

/** Keeps an account's `hnwStatus`, and the screens that depend on it, in step with its application. */
@Injectable()
export class QualificationStatus {
  constructor(private readonly live: LiveEvents) {}

  async set(tx: Transaction, userId: string, status: Application['status']): Promise<void> {
    await setHnwStatus(tx, userId, status);
    // Approval changes every list that can name a fund.
    await this.live.toInvestors(tx, [userId], '/');
    await this.live.toStaff(tx, '/staff/hnw/applications');
    await this.live.toStaff(tx, '/staff/queues');
  }
}

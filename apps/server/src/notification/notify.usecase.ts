import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { LiveEvents } from '../platform/live-events';
import { NoticeDelivery } from './notice-delivery';
import { insertNotices, type NewNotice } from './notice.queries';

/** Notices commit with what they tell of. Push and SMS follow, by each investor's settings. */
@Injectable()
export class NotifyUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly delivery: NoticeDelivery,
  ) {}

  async execute(tx: Transaction, notices: readonly NewNotice[]): Promise<void> {
    if (notices.length === 0) return;
    const userIds = notices.map((notice) => notice.userId);
    await this.delivery.deliver(tx, await insertNotices(tx, this.clock.now(), notices));
    await this.live.toInvestors(tx, userIds, '/notifications');
  }
}

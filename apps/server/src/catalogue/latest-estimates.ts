import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { NewEstimate } from '@hecang/domain/fund/quote.schema';
import { Injectable } from '@nestjs/common';
import { ESTIMATES_TOPIC } from '../market/market-topics';
import { listEstimatesSince } from '../market/quote.queries';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';

export type Estimates = ReadonlyMap<string, NewEstimate & { date: BusinessDate }>;

const [ALL_UNREAD, NONE_UNREAD] = [0, Infinity];

/** Every fund's latest estimate, in memory. What the feed has sent since is read when next needed. */
@Injectable()
export class LatestEstimates {
  private byCode: Estimates = new Map();
  private reading = Promise.resolve(this.byCode);
  /** The time of the oldest estimate that is still to be read. */
  private unreadSince = ALL_UNREAD;

  constructor(
    private readonly db: Database,
    broadcast: Broadcast,
  ) {
    broadcast.listen(ESTIMATES_TOPIC, (oldest) => this.markUnread(Number(oldest ?? ALL_UNREAD)));
  }

  /** The same map, until the feed sends any. */
  read(): Promise<Estimates> {
    const since = this.unreadSince;
    if (since === NONE_UNREAD) return this.reading;
    this.unreadSince = NONE_UNREAD;
    // One after another, so that older rows never land on newer ones.
    return (this.reading = Promise.allSettled([this.reading]).then(() => this.readSince(since)));
  }

  private async readSince(since: number): Promise<Estimates> {
    try {
      const byCode = new Map(this.byCode);
      for (const estimate of await listEstimatesSince(this.db, new Date(since))) {
        byCode.set(estimate.fundCode, { date: dateOf(estimate.estimateAt), ...estimate });
      }
      return (this.byCode = byCode);
    } catch (error) {
      this.markUnread(since);
      throw error;
    }
  }

  private markUnread(since: number): void {
    this.unreadSince = Math.min(this.unreadSince, since);
  }
}

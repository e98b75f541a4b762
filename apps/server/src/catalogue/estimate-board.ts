import { dateOf } from '@hecang/domain/calendar/business-date';
import { showsEstimates } from '@hecang/domain/fund/estimate.rules';
import type { ReturnPeriod } from '@hecang/domain/fund/period.rules';
import type { EstimateFields, NewEstimate } from '@hecang/domain/fund/quote.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Calendar } from '../calendar/calendar';
import { ESTIMATES_TOPIC } from '../market/market-topics';
import { listEstimates } from '../market/quote.queries';
import { Clock } from '../platform/clock.port';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import type { Listing } from './load-listings';

/** Null records that a fund has none. */
type Estimates = Map<string, NewEstimate | null>;

const MAX_QUOTES = 50_000;

/** A quote, and what it was made from. */
interface Quoted {
  listing: Listing;
  latest?: NewEstimate | null;
  quote: Listing;
}

/** Remembers each estimate that somebody looked at, until the feed next sends any. */
@Injectable()
export class EstimateBoard {
  private remembered: Estimates = new Map();
  private readonly quoted = new LRUCache<string, Quoted>({ max: MAX_QUOTES });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    broadcast: Broadcast,
  ) {
    // A new map, so that a read still under way fills only the old one.
    broadcast.listen(ESTIMATES_TOPIC, () => void (this.remembered = new Map()));
  }

  /**
   * Completes listings as replies carry them: with today's estimate, and a period's rank. A quote
   * stays the same object until either changes.
   */
  async quote(listings: Listing[], period: ReturnPeriod = 'year'): Promise<Listing[]> {
    const now = this.clock.now();
    const today = dateOf(now);
    const estimates = await this.read(showsEstimates(this.calendar.trading, now) ? listings : []);
    return listings.map((listing, index) => {
      const latest = estimates[index];
      const key = listing.code + period;
      const kept = this.quoted.get(key);
      if (kept?.listing === listing && kept.latest === latest) return kept.quote;
      const quote = {
        ...listing,
        ...(latest && dateOf(latest.estimateAt) === today && fieldsOf(latest, listing)),
        rank: listing.ranks[period],
        rankedCount: listing.rankedCounts[period],
      };
      this.quoted.set(key, { listing, latest, quote });
      return quote;
    });
  }

  private async read(listings: Listing[]): Promise<(NewEstimate | null | undefined)[]> {
    const { remembered } = this;
    const missing = listings.map(({ code }) => code).filter((code) => !remembered.has(code));
    if (missing.length > 0) {
      const found = await listEstimates(this.db, missing);
      for (const code of missing) remembered.set(code, null);
      for (const estimate of found) remembered.set(estimate.fundCode, estimate);
    }
    return listings.map(({ code }) => remembered.get(code));
  }
}

function fieldsOf({ estimate, estimateAt }: NewEstimate, listing: Listing): EstimateFields {
  const base = listing.previousTradingDayNav;
  const estimateChange = base === null ? null : toFraction(Number(estimate) / Number(base) - 1);
  return { estimate, estimateAt, estimateChange };
}

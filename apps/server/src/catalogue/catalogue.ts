import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundQuery } from '@hecang/domain/fund/fund-query.schema';
import { Injectable } from '@nestjs/common';
import { Calendar, CALENDAR_TOPIC } from '../calendar/calendar';
import { audienceOf } from '../market/fund-visibility';
import { MARKET_TOPIC } from '../market/market-topics';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { CatalogueSnapshot } from './catalogue-snapshot';
import { loadListings, type Listing } from './load-listings';

/**
 * Every fund, in memory. It is read again when first needed after a change, so a run of imports
 * costs one load. Each read takes who is asking (undefined for a guest) and hides what they may not see.
 */
@Injectable()
export class Catalogue {
  private loaded?: { date: BusinessDate; snapshot: Promise<CatalogueSnapshot> };

  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    broadcast: Broadcast,
  ) {
    for (const topic of [MARKET_TOPIC, CALENDAR_TOPIC])
      broadcast.listen(topic, () => this.forget());
  }

  async select(userId: string | undefined, criteria: FundQuery): Promise<Listing[]> {
    return (await this.snapshot()).select(await audienceOf(this.db, userId), criteria);
  }

  async find(userId: string | undefined, codes: readonly string[]): Promise<Listing[]> {
    const snapshot = await this.snapshot();
    // Who is asking takes a query, and matters only for what the public cannot see.
    const open = snapshot.find('public', codes);
    if (open.length === codes.length) return open;
    return snapshot.find(await audienceOf(this.db, userId), codes);
  }

  async require(userId: string | undefined, code: string): Promise<Listing> {
    return orNotFound((await this.find(userId, [code]))[0], '基金');
  }

  /** It has the fund's own type, so whoever sees the one may see the other. */
  async otherClassCode(fund: Listing): Promise<string | null> {
    return (await this.snapshot()).otherClassOf(fund)?.code ?? null;
  }

  private snapshot(): Promise<CatalogueSnapshot> {
    const date = this.calendar.today();
    if (this.loaded?.date !== date) {
      const snapshot = this.db
        .snapshot((tx) => loadListings(tx, this.calendar.trading, date))
        .then((listings) => new CatalogueSnapshot(listings));
      snapshot.catch(() => this.forget());
      this.loaded = { date, snapshot };
    }
    return this.loaded.snapshot;
  }

  private forget(): void {
    this.loaded = undefined;
  }
}

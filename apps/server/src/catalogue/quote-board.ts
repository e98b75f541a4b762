import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { showsEstimates } from '@hecang/domain/fund/estimate.rules';
import { byPeriod, type ByPeriod, type ReturnPeriod } from '@hecang/domain/fund/period.rules';
import type { EstimateFields, NewEstimate } from '@hecang/domain/fund/quote.schema';
import { toFraction } from '@hecang/domain/fund/total-return.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Clock } from '../platform/clock.port';
import { LatestEstimates, type Estimates } from './latest-estimates';
import type { Listing, Quote } from './load-listings';

export type Quoter = (fund: Listing) => Quote;

interface Moment {
  today: BusinessDate;
  /** Null outside trading hours. */
  estimates: Estimates | null;
}

const NO_ESTIMATE: EstimateFields = { estimate: null, estimateAt: null, estimateChange: null };

/** Completes listings as replies carry them: with a period's rank, and today's estimate. */
@Injectable()
export class QuoteBoard {
  private kept?: Moment & { quoters: ByPeriod<Quoter> };

  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly latest: LatestEstimates,
  ) {}

  /** The same function for as long as its answers hold, so that what is made of them can be kept. */
  async read(period: ReturnPeriod = 'year'): Promise<Quoter> {
    const now = this.clock.now();
    const today = dateOf(now);
    const estimates = showsEstimates(this.calendar.trading, now) ? await this.latest.read() : null;
    if (this.kept?.today !== today || this.kept.estimates !== estimates) {
      const moment = { today, estimates };
      this.kept = { quoters: byPeriod((each) => quoterAt(moment, each)), ...moment };
    }
    return this.kept.quoters[period];
  }
}

function quoterAt({ today, estimates }: Moment, period: ReturnPeriod): Quoter {
  return (fund) => {
    const latest = estimates?.get(fund.code);
    return {
      rank: fund.ranks[period],
      rankedCount: fund.rankedCounts[period],
      ...(latest?.date === today ? fieldsOf(latest, fund) : NO_ESTIMATE),
    };
  };
}

function fieldsOf({ estimate, estimateAt }: NewEstimate, fund: Listing): EstimateFields {
  const base = fund.previousTradingDayNav;
  const estimateChange = base === null ? null : toFraction(Number(estimate) / Number(base) - 1);
  return { estimate, estimateAt, estimateChange };
}

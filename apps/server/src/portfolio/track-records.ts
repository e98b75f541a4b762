import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { unlessUnpublished } from '@hecang/domain/calendar/trading-calendar';
import { MAX_GAP_DAYS, type Point } from '@hecang/domain/fund/total-return.rules';
import type { PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { MARKET_TOPIC } from '../market/market-topics';
import { listReturnSeries } from '../market/return-series.queries';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import { chainVersions, figuresOf, type PortfolioFigures } from './track-record.rules';
import { findAllVersions } from './version.queries';

interface TrackRecord {
  series: Point[];
  figures: PortfolioFigures;
  rebalanceDates: BusinessDate[];
}

/** Each portfolio's return history, kept in memory until the market, the day or its version moves. */
@Injectable()
export class TrackRecords {
  private readonly kept = new Map<string, { basis: string; record: Promise<TrackRecord> }>();

  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    broadcast: Broadcast,
  ) {
    broadcast.listen(MARKET_TOPIC, () => this.kept.clear());
  }

  of({ id, version }: PortfolioTerms): Promise<TrackRecord> {
    const today = this.calendar.today();
    const basis = `${today} ${version}`;
    const kept = this.kept.get(id);
    if (kept?.basis === basis) return kept.record;
    const record = this.workOut(id, today);
    record.catch(() => this.kept.delete(id));
    this.kept.set(id, { basis, record });
    return record;
  }

  withFigures<Row extends PortfolioTerms>(rows: Row[]): Promise<(Row & PortfolioFigures)[]> {
    return Promise.all(rows.map(async (row) => ({ ...row, ...(await this.of(row)).figures })));
  }

  private async workOut(id: string, today: BusinessDate): Promise<TrackRecord> {
    const { trading } = this.calendar;
    // The exchange may have closed the day since its version was published.
    const versions = (await findAllVersions(this.db, id)).map(({ components, effectiveDate }) => ({
      components,
      effectiveDate: unlessUnpublished(() => trading.onOrAfter(effectiveDate)) ?? effectiveDate,
    }));
    const [start = today, ...rebalanceDates] = versions.map((version) => version.effectiveDate);
    const codes = versions.flatMap(({ components }) => components.map((each) => each.fundCode));
    const span = { end: today, days: daysBetween(start, today) + MAX_GAP_DAYS };
    const funds = await listReturnSeries(this.db, codes, span);
    const dates = [...new Set(funds.flatMap(({ series }) => series.map(({ date }) => date)))]
      .filter((date) => unlessUnpublished(() => trading.isTradingDay(date)))
      .sort();
    const byCode = new Map(funds.map((fund) => [fund.fundCode, fund.series]));
    const series = chainVersions(versions, byCode, dates);
    return { series, figures: figuresOf(series), rebalanceDates };
  }
}

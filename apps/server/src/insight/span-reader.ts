import { addDays } from '@hecang/domain/calendar/business-date';
import { periodStart, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { clampSpan, type Span } from '@hecang/domain/insight/span.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { findLifetime } from './history.queries';

type Read<Result> = (tx: Transaction, span: Span, lifetime: Span) => Promise<Result>;

/** Reads from one snapshot, over no more than the investor's own days, which bounds the work. */
@Injectable()
export class SpanReader {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  /** The span is empty when `wanted` lies outside those days. */
  over<Result>(userId: string, wanted: Partial<Span>, read: Read<Result>): Promise<Result> {
    return this.db.snapshot(async (tx) => {
      const lifetime = await findLifetime(tx, userId, this.calendar.today());
      return read(tx, clampSpan(wanted, lifetime), lifetime);
    });
  }

  overLast<Result>(userId: string, period: ChartPeriod, read: Read<Result>): Promise<Result> {
    const from = addDays(periodStart(period, this.calendar.today()), 1);
    return this.over(userId, { from }, read);
  }
}

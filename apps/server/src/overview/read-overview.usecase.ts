import { dateOf } from '@hecang/domain/calendar/business-date';
import type { DayRunState, Overview } from '@hecang/domain/staff/overview.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { nearCalendarEnd } from '../day-run/calendar-end';
import { runsDue } from '../day-run/day-run.rules';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { findLatestReconciliation } from '../reconciliation/reconciliation.queries';
import {
  listAwaitedIncomes,
  listAwaitedNavs,
  listRecentRuns,
  RUNS_SHOWN,
} from './overview.queries';

const NOT_BEGUN = { startedAt: null, finishedAt: null, failedStep: null };

@Injectable()
export class ReadOverviewUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
  ) {}

  async execute(): Promise<Overview> {
    const now = this.clock.now();
    const [runs, awaitedNavs, awaitedIncomes, reconciliation = null] = await Promise.all([
      listRecentRuns(this.db),
      listAwaitedNavs(this.db),
      listAwaitedIncomes(this.db),
      findLatestReconciliation(this.db),
    ]);
    return {
      now: now.toISOString(),
      runs: [...this.nextDue(runs[0], now), ...runs].slice(0, RUNS_SHOWN),
      awaitedNavs,
      awaitedIncomes,
      reconciliation,
      calendarEndsOn: nearCalendarEnd(this.calendar),
    };
  }

  /** The run that should have begun by now, if any. Past the calendar's end none can be known. */
  private nextDue(last: DayRunState | undefined, now: Date): DayRunState[] {
    const calendar = this.calendar.trading;
    if (dateOf(now) > calendar.lastKnownDate) return [];
    const begun = last ? [{ ...last, marketVersion: 0 }] : [];
    const [next] = runsDue(begun, { now, marketVersion: 0, calendar });
    return next ? [{ ...next, ...NOT_BEGUN }] : [];
  }
}

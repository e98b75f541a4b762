import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { readMarketVersion } from '../market/market-version.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { clearSetAside } from '../platform/set-aside.queries';
import { listLatestRuns, recordFailure, recordFinish, recordStart } from './day-run.queries';
import { runsDue, startOf, type DayRun } from './day-run.rules';
import { DaySteps, type RunDay } from './day-steps';

/** Does everything that business time has made due, on one server at a time. */
@Injectable()
export class RunDueUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly steps: DaySteps,
  ) {}

  /** `horizon` is how far the caller will go on catching up. */
  execute(now: Date, horizon = now): Promise<void> {
    return this.db.exclusively('day-run', async () => {
      for (const sweep of Object.values(this.steps.sweep(now))) await sweep();
      const marketVersion = await readMarketVersion(this.db);
      const at = { now, marketVersion, calendar: this.calendar.trading };
      for (const run of runsDue(await listLatestRuns(this.db), at)) {
        await recordStart(this.db, run, this.clock.now());
        // A morning gives everybody another try.
        if (run.kind === 'morning') await clearSetAside(this.db);
        await this.takeSteps(run, horizon);
        await recordFinish(this.db, { ...run, marketVersion }, this.clock.now());
      }
    });
  }

  private async takeSteps(run: DayRun, horizon: Date): Promise<void> {
    for (const [name, step] of Object.entries(this.steps[run.kind](this.dayOf(run, horizon)))) {
      try {
        await step();
      } catch (error) {
        await recordFailure(this.db, run, name);
        throw error;
      }
    }
  }

  private dayOf({ date }: DayRun, horizon: Date): RunDay {
    const { trading } = this.calendar;
    const lastDay = trading.onOrBefore(trading.lastKnownDate);
    const isLatest =
      date >= lastDay ||
      startOf({ kind: 'close', date: trading.addTradingDays(date, 1) }) > horizon;
    return { date, isTradingDay: trading.isTradingDay(date), isLatest };
  }
}

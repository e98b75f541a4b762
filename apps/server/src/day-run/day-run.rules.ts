import {
  addDays,
  dateOf,
  instantAt,
  type BusinessDate,
} from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';

export const RUN_TIMES = { morning: '06:00', close: '22:00' };

export interface DayRun {
  kind: keyof typeof RUN_TIMES;
  date: BusinessDate;
}

export interface FinishedRun extends DayRun {
  marketVersion: number;
}

export const startOf = (run: DayRun): Date => instantAt(run.date, RUN_TIMES[run.kind]);

/** A morning comes every calendar day, and a close on trading days. */
function runAfter({ kind, date }: DayRun, calendar: TradingCalendar): DayRun {
  if (kind === 'morning' && calendar.isTradingDay(date)) return { kind: 'close', date };
  return { kind: 'morning', date: addDays(date, 1) };
}

/**
 * The runs to make now, in order. `latest` holds the last finished run of each kind, oldest first.
 * One of those is repeated when market data arrived after it and no newer run takes its place.
 */
export function runsDue(
  latest: readonly FinishedRun[],
  at: { now: Date; marketVersion: number; calendar: TradingCalendar },
): DayRun[] {
  const last = latest.at(-1) ?? { kind: 'morning', date: addDays(dateOf(at.now), -1) };
  const fresh: DayRun[] = [];
  for (let run = runAfter(last, at.calendar); startOf(run) <= at.now;) {
    fresh.push(run);
    run = runAfter(run, at.calendar);
  }
  const outdated = latest.filter(
    (run) => run.marketVersion < at.marketVersion && !fresh.some(({ kind }) => kind === run.kind),
  );
  return [...outdated, ...fresh];
}

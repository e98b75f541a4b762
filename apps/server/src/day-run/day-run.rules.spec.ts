import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { expect, it } from 'vitest';
import { runsDue } from './day-run.rules';

const calendar = new TradingCalendar(['2026-01-01']);
const friday = [
  { kind: 'close', date: '2026-03-05', marketVersion: 1 },
  { kind: 'morning', date: '2026-03-06', marketVersion: 1 },
];
const dueAt = (now, marketVersion = 1) =>
  runsDue(friday, { now: new Date(`${now}+08:00`), marketVersion, calendar }).map(
    (run) => `${run.kind} ${run.date.slice(5)}`,
  );

it('has nothing to do between runs', () => {
  expect(dueAt('2026-03-06T21:59:59')).toEqual([]);
});

it('catches up in date order, with no close at the weekend', () => {
  expect(dueAt('2026-03-09T06:00:00')).toEqual([
    'close 03-06',
    'morning 03-07',
    'morning 03-08',
    'morning 03-09',
  ]);
});

it('repeats the latest runs when market data arrives late', () => {
  expect(dueAt('2026-03-06T11:00:00', 2)).toEqual(['close 03-05', 'morning 03-06']);
  expect(dueAt('2026-03-06T22:00:00', 2)).toEqual(['morning 03-06', 'close 03-06']);
});

import { expect, it } from 'vitest';
import { TradingCalendar } from '../calendar/trading-calendar';
import { dueAfterPause, rolledForward, scheduledAfter } from './schedule.rules';

const calendar = new TradingCalendar([16, 17, 18, 19, 20, 23].map((day) => `2026-02-${day}`));

it.each([
  ['weekly', 2, '2026-02-09', '2026-02-10'],
  ['weekly', 2, '2026-02-10', '2026-02-24'],
  ['weekly', 2, '2026-02-24', '2026-03-03'],
  ['weekly', 1, '2026-02-24', '2026-03-02'],
  ['weekly', 1, '2026-03-08', '2026-03-09'],
  ['monthly', 28, '2026-01-31', '2026-03-02'],
  ['monthly', 28, '2026-03-02', '2026-03-30'],
  ['monthly', 9, '2026-03-09', '2026-04-09'],
  ['daily', 0, '2026-02-13', '2026-02-24'],
] as const)('a %s plan of day %i runs after %s on %s', (frequency, day, after, run) => {
  expect(rolledForward(calendar, scheduledAfter({ frequency, day }, after))).toBe(run);
});

it('leaves a date beyond the calendar as it is', () => {
  expect(rolledForward(calendar, '2027-01-10')).toBe('2027-01-10');
});

it('keeps a rolled run that is still ahead on resuming, and drops one that has passed', () => {
  const plan = { frequency: 'monthly', day: 17, dueOn: '2026-02-17' } as const;
  expect(dueAfterPause(calendar, plan, '2026-02-20')).toBe('2026-02-17');
  expect(dueAfterPause(calendar, plan, '2026-02-24')).toBe('2026-03-17');
});

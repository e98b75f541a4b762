import { describe, expect, it } from 'vitest';
import { addMonths } from './business-date';
import { BeyondCalendarError, TradingCalendar } from './trading-calendar';

const springFestival = ['16', '17', '18', '19', '20', '23'].map((day) => `2026-02-${day}`);
const calendar = new TradingCalendar(springFestival);

describe('the trade date', () => {
  it.each([
    ['a second before the cut-off', '2026-02-13T14:59:59+08:00', '2026-02-13'],
    ['at the cut-off', '2026-02-13T15:00:00+08:00', '2026-02-24'],
    ['on a make-up Saturday', '2026-02-14T10:00:00+08:00', '2026-02-24'],
    ['on Sunday night in New York', '2026-03-08T22:00:00-04:00', '2026-03-09'],
  ])('%s', (_name, instant, tradeDate) => {
    expect(calendar.tradeDateAt(instant)).toBe(tradeDate);
  });

  it('is refused beyond the closure table', () => {
    expect(() => calendar.tradeDateAt('2026-12-31T16:00:00+08:00')).toThrow(BeyondCalendarError);
  });
});

it('counts trading days across a holiday, both ways', () => {
  expect(calendar.addTradingDays('2026-02-13', 3)).toBe('2026-02-26');
  expect(calendar.addTradingDays('2026-02-24', -1)).toBe('2026-02-13');
});

it('keeps a month step inside a shorter month', () => {
  expect(addMonths('2024-03-31', -1)).toBe('2024-02-29');
  expect(addMonths('2024-02-29', -12)).toBe('2023-02-28');
});

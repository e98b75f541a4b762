import { expect, test } from 'vitest';
import { xirr } from './xirr.rules';

const flows = (byDate) => Object.keys(byDate).map((date) => ({ date, amount: byDate[date] }));

test('10,000 that returns 13,000 in four payments has an XIRR of 37.34%', () => {
  const payments = flows({
    '2008-01-01': -10_000,
    '2008-03-01': 2750,
    '2008-10-30': 4250,
    '2009-02-15': 3250,
    '2009-04-01': 2750,
  });
  expect((xirr(payments) * 100).toFixed(2)).toBe('37.34');
});

test.each([
  ['no gain', { '2025-01-01': -100, '2026-01-01': 100 }, 365, 0],
  ['a loss of nearly all', { '2025-01-01': -100, '2026-01-01': 0.01 }, 365, -0.9999],
  ['half lost in two days', { '2025-01-01': -100, '2025-01-03': 50 }, 2, -0.5],
])('%s has a rate', (_name, byDate, perDays, rate) => {
  expect(xirr(flows(byDate), perDays)).toBeCloseTo(rate, 8);
});

test('flows of one day, or of one direction, have none', () => {
  expect(xirr([])).toBeNull();
  expect(xirr(flows({ '2025-01-01': -100 }))).toBeNull();
  expect(xirr(flows({ '2025-01-01': -100, '2025-06-01': -100 }))).toBeNull();
});

import { describe, expect, it } from 'vitest';
import { sevenDayYield } from './seven-day-yield.rules';
import {
  growthSeries,
  maxDrawdown,
  pointsOfPeriod,
  returnOver,
  toFraction,
  yearlyVolatility,
} from './total-return.rules';

const points = (byDate) => Object.entries(byDate).map(([date, value]) => ({ date, value }));
const valued = (...values) => values.map((value) => ({ date: '2026-01-05', value }));
const dividend = (date, cashPerUnit) => ({ date, cashPerUnit, splitRatio: '1' });
const totalReturn = (navs, distributions, type = 'hybrid') =>
  toFraction(returnOver(growthSeries(type, points(navs), distributions)));

describe('total return', () => {
  it('counts a dividend as no loss', () => {
    const navs = { '2026-01-05': 1.5, '2026-01-06': 1.45 };
    expect(totalReturn(navs, [dividend('2026-01-06', '0.05')])).toBe('0');
  });

  it('counts a split as no loss', () => {
    const split = { date: '2026-01-06', cashPerUnit: '0', splitRatio: '1.041' };
    expect(totalReturn({ '2026-01-05': 1.041, '2026-01-06': 1 }, [split])).toBe('0');
  });

  it('counts a dividend on a day with no NAV, and none on the first day or after the last', () => {
    const paid = ['05', '07', '12'].map((day) => dividend(`2026-01-${day}`, '0.1'));
    expect(totalReturn({ '2026-01-05': 1, '2026-01-09': 1 }, paid)).toBe('0.1');
  });

  it("compounds a money fund's incomes", () => {
    const incomes = { '2026-01-05': 9, '2026-01-06': 1, '2026-01-07': 1 };
    expect(totalReturn(incomes, [], 'money')).toBe('0.00020001');
  });
});

it.each([
  ['the last NAV on or before', 'week', { '2026-03-20': 2, '2026-03-25': 1 }, 0.5],
  ['the end of a shorter month', 'month', { '2026-02-27': 2, '2026-03-02': 1 }, 0.5],
  ["last year's last NAV", 'ytd', { '2025-12-31': 1.5, '2026-01-05': 1 }, 1],
  ['a NAV 15 days early', 'year', { '2025-03-16': 1 }, 2],
  ['nothing when the NAV is 16 days early', 'year', { '2025-03-15': 1 }, null],
  ['nothing when the fund is younger', 'year', { '2025-04-01': 1 }, null],
])('measures a period from %s', (_name, period, earlier, expected) => {
  expect(returnOver(pointsOfPeriod(points({ ...earlier, '2026-03-31': 3 }), period))).toBe(
    expected,
  );
});

it('finds the deepest fall from an earlier peak', () => {
  expect(maxDrawdown(valued(1, 2, 1.5, 4, 3.5))).toBe(0.25);
});

it('annualises the spread of the steps', () => {
  expect(yearlyVolatility(valued(1, 1.1, 0.99))).toBeCloseTo(0.2);
});

it('turns seven incomes into a seven-day yield of 5.425%, and six into none', () => {
  const incomes = ['1.5787', '1.5461', '1.4670', '1.4223', '1.3845', '1.3674', '1.3671'];
  expect(sevenDayYield(incomes)).toBe('0.05425');
  expect(sevenDayYield(incomes.slice(1))).toBeNull();
});

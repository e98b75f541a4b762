import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { sevenDayYield } from '@hecang/domain/fund/seven-day-yield.rules';
import { describe, expect, it } from 'vitest';
import { datesFrom, inventClosures } from '../closures';
import { FEATURED_FUNDS } from '../featured-funds';
import { InventedMarket } from './invented-market';

const trading = new TradingCalendar(['2036-01-01']);
const market = new InventedMarket('full', '2026-03-02', { trading });
const { funds } = market;
const count = (wanted) => funds.filter(wanted).length;
const distinct = (key) => new Set(funds.map((fund) => fund[key])).size;

describe('the invented market', () => {
  it('has over 4,200 distinct funds, nearly all over a year old and a hundred over five', () => {
    expect(count((fund) => fund.type !== 'private')).toBeGreaterThan(4_200);
    expect([distinct('code'), distinct('name')]).toEqual([funds.length, funds.length]);
    expect(count((fund) => fund.age > 366) / funds.length).toBeGreaterThan(0.95);
    expect(count((fund) => fund.age > 5 * 366)).toBeGreaterThan(100);
  });

  it('gives each featured fund the same terms at both sizes', () => {
    const small = new InventedMarket('small', '2026-03-02', { trading }).funds;
    for (const { code, name } of Object.values(FEATURED_FUNDS)) {
      const fund = funds.find((each) => each.code === code);
      expect(fund.name).toBe(name);
      expect(small).toContainEqual(fund);
    }
  });

  it('moves the cash yield between 3% and 6%, for ten years', () => {
    const cash = funds.find((fund) => fund.code === FEATURED_FUNDS.cash.code);
    const incomes = datesFrom('2022-01-01', 3_650).map((date) =>
      market.incomePer10k(cash, date).toFixed(4),
    );
    const yields = Array.from({ length: 520 }, (_, week) =>
      Number(sevenDayYield(incomes.slice(week * 7, week * 7 + 7))),
    );
    expect(Math.min(...yields)).toBeCloseTo(0.035, 2);
    expect(Math.max(...yields)).toBeCloseTo(0.055, 2);
  });

  it('puts invented closures on the lunar holidays', () => {
    expect(inventClosures(2026)).toEqual(
      expect.arrayContaining([
        { date: '2026-02-17', name: '春节' },
        { date: '2026-06-19', name: '端午节' },
        { date: '2026-09-25', name: '中秋节' },
      ]),
    );
  });
});

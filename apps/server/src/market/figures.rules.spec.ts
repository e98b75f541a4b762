import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import { expect, it } from 'vitest';
import { compareWithinTypes, performanceOf } from './figures.rules';

const fund = (gain, more = {}) => ({
  type: 'equity',
  isStale: false,
  returns: RETURN_PERIODS.map(() => gain),
  volatility: 0.2,
  ...more,
});
const equityOf = (funds) => compareWithinTypes(funds).find(({ type }) => type === 'equity');

it('ranks and averages within the type, sharing ties and leaving out the stale and unknown', () => {
  const others = [fund(0.9, { isStale: true }), fund(null), fund(0.8, { type: 'bond' })];
  const equity = equityOf([fund(-0.1), fund(0.2), fund(0.2), ...others]);
  expect(equity.funds.map(({ ranks }) => ranks[0])).toEqual([3, 1, 1, null, null]);
  expect(equity.funds.slice(3).map(({ rating }) => rating)).toEqual([0, 0]);
  expect([equity.rankedCounts[0], equity.averageReturns[0]]).toEqual([3, 0.1]);
});

it('gives one to five stars to 10, 22.5, 35, 22.5 and 10 percent of the type', () => {
  const { funds } = equityOf(Array.from({ length: 40 }, (_, index) => fund(index / 100)));
  expect(funds.map(({ rating }) => rating).join('')).toMatch(/^1{4}2{9}3{14}4{9}5{4}$/);
});

it('rates a steady fund above one that gained more by swinging', () => {
  const { funds } = equityOf([fund(0.1, { volatility: 0.05 }), fund(0.3, { volatility: 0.4 })]);
  expect(funds.map(({ rating }) => rating)).toEqual([4, 2]);
});

it('takes a fund as stale after 15 days', () => {
  const series = [{ date: '2026-03-02', value: 1 }];
  expect(performanceOf({ series }, '2026-03-17').isStale).toBe(false);
  expect(performanceOf({ series }, '2026-03-18').isStale).toBe(true);
});

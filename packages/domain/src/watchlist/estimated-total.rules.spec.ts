import { expect, it } from 'vitest';
import { averageEstimatedChange, estimatedProfit } from './estimated-total.rules';

const rising = { code: '000001', nav: '2.0000', estimate: '2.0252', estimateChange: '0.0126' };
const falling = { code: '000002', nav: '1.0000', estimate: '0.9996', estimateChange: '-0.0004' };
const unquoted = { code: '000003', nav: '1.8733', estimate: null, estimateChange: null };
const lateNav = { code: '000004', nav: '1.5000', estimate: '1.6000', estimateChange: null };
const held = ({ code }, units) => ({ fundCode: code, units });

it('says how many funds with no estimate a total leaves out', () => {
  const funds = [rising, falling, unquoted, lateNav];
  const holdings = [held(rising, '4000.00'), held(rising, '992.50'), held(lateNav, '100.00')];

  expect(averageEstimatedChange(funds)).toEqual({ value: '0.0061', leftOut: 2 });
  expect(estimatedProfit(funds, holdings)).toEqual({ value: '125.81', leftOut: 1 });
});

it('is unknown, not zero, when no fund has an estimate', () => {
  expect(averageEstimatedChange([unquoted])).toEqual({ value: null, leftOut: 1 });
  expect(estimatedProfit([unquoted], [held(unquoted, '1.00')])).toEqual({
    value: null,
    leftOut: 1,
  });
});

it('has no profit to estimate when no watched fund is held', () => {
  expect(estimatedProfit([rising], [held(falling, '10.00')])).toBeNull();
});

it('gives a loss of ¥0.004 as 0.00', () => {
  expect(estimatedProfit([falling], [held(falling, '10.00')]).value).toBe('0.00');
});

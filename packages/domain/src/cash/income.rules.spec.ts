import { expect, it } from 'vitest';
import { accrueIncome } from './income.rules';

it('pays ¥0.45 on ¥10,000 when the income per 10,000 is 0.4500', () => {
  expect(accrueIncome('10000.00', '0.4500', '0')).toEqual({ income: '0.45', carry: '0' });
});

it('cuts to the fen, and pays the remainder once it adds up to one', () => {
  expect(accrueIncome('100.00', '0.8781', '0')).toEqual({ income: '0.00', carry: '0.008781' });
  expect(accrueIncome('100.00', '0.8781', '0.008781')).toEqual({
    income: '0.01',
    carry: '0.007562',
  });
});

it('carries a loss until later income has made it up', () => {
  expect(accrueIncome('10000.00', '-0.3000', '0')).toEqual({ income: '0.00', carry: '-0.3' });
  expect(accrueIncome('10000.00', '0.4500', '-0.3')).toEqual({ income: '0.15', carry: '0' });
});

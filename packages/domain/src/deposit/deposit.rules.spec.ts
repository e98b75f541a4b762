import { expect, it } from 'vitest';
import { interestOf, maturityOf } from './deposit.rules';

it('matures ¥100,000 at 3% for 30 days from 2028-02-01 on 03-02, with ¥246.58', () => {
  const terms = { principal: '100000', rate: '0.03', termDays: 30, startDate: '2028-02-01' };
  expect([maturityOf(terms), interestOf(terms)]).toEqual(['2028-03-02', '246.58']);
});

it('rounds half a fen of interest up', () => {
  expect(interestOf({ principal: '50', rate: '0.0365', termDays: 9 })).toBe('0.05');
});

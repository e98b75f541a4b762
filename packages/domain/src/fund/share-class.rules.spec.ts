import { expect, it } from 'vitest';
import { DEFAULT_LADDERS } from './fund-terms.rules';
import { shareClassOf, whenCheaper } from './share-class.rules';

const a = {
  name: '青岚成长混合A',
  standardFeeRate: '0.015',
  discountExcluded: false,
  redemptionLadder: DEFAULT_LADDERS.hybrid,
  managementFeeRate: '0.012',
  custodyFeeRate: null,
  salesServiceFeeRate: null,
};
const c = { ...a, name: '青岚成长混合C', standardFeeRate: '0', salesServiceFeeRate: '0.004' };

it.each([
  ['华夏债券A/B', '华夏债券C'],
  ['远汀纳指联接(QDII)A(人民币)', '远汀纳指联接(QDII)C(人民币)'],
  ['澄江中证A500指数A', '澄江中证A500指数C类'],
])('pairs %s with %s', (first, second) => {
  expect(shareClassOf(first)).toEqual({ letter: 'A', family: shareClassOf(second).family });
});

it('finds no class in other letters', () => {
  expect(['澄江中证A500', '远汀MSCI CHINA', '青岚混合E'].map(shareClassOf)).toEqual([
    null,
    null,
    null,
  ]);
});

it('finds the day on which the service fee overtakes the subscription fee', () => {
  expect(whenCheaper(c, a)).toEqual([{ from: 1, to: 135 }]);
  expect(whenCheaper(a, c)).toEqual([{ from: 136, to: null }]);
});

it('follows ladders that make the answer change more than once', () => {
  const redemptionLadder = [
    { fromDays: 0, rate: '0.015' },
    { fromDays: 30, rate: '0' },
  ];
  expect(whenCheaper(a, { ...c, redemptionLadder })).toEqual([
    { from: 7, to: 29 },
    { from: 180, to: null },
  ]);
});

it('does not take an unknown service fee for none', () => {
  expect(whenCheaper({ ...c, salesServiceFeeRate: null }, a)).toBeNull();
});

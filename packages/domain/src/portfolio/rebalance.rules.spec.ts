import { describe, expect, it } from 'vitest';
import { planRebalance } from './rebalance.rules';
import { blendedRisk, splitByWeight } from './weights.rules';

const fund = (code, terms = {}) => ({ code, name: code, status: 'open', dailyCap: null, ...terms });
const leg = (code, units, marketValue = units, terms = {}) => ({
  fundCode: code,
  fundName: code,
  terms: fund(code, terms),
  units,
  marketValue,
});
const target = (code, weight, more = {}) => ({
  fund: fund(code, more.terms),
  weight,
  reasonNotBuyable: null,
  bought: 0,
  ...more,
});
const movesOf = ({ moves }) =>
  moves.map((move) => `${move.leg.fundCode} ${move.units} ${move.target?.code ?? 'cash'}`);

describe('splitByWeight', () => {
  it.each([
    ['100.01', ['0.3333', '0.3333', '0.3334'], ['33.33', '33.33', '33.35']],
    ['100.01', ['0.5', '0.5'], ['50.01', '50.00']],
    ['100.02', ['0.25', '0.25', '0.25', '0.25'], ['25.01', '25.01', '25.00', '25.00']],
    ['10.00', ['1', '1', '1'], ['3.34', '3.33', '3.33']],
  ])('splits %s by %j to the fen', (total, weights, shares) => {
    const parts = weights.map((weight) => ({ weight }));
    expect(splitByWeight(total, parts).map(({ share }) => share)).toEqual(shares);
  });
});

it("averages a portfolio's risk level by weight", () => {
  const mix = (bonds, stocks) => [
    { riskLevel: 'R2', weight: bonds },
    { riskLevel: 'R4', weight: stocks },
  ];
  expect([mix('0.8', '0.2'), mix('0.75', '0.25')].map(blendedRisk)).toEqual(['R2', 'R3']);
});

describe('planRebalance', () => {
  it('moves the differences only, and every unit of a fund that is dropped', () => {
    const legs = [leg('A', '250.00', '500.00'), leg('B', '300.00'), leg('C', '66.67', '200.00')];
    const targets = [
      target('A', '0.4'),
      target('B', '0.3'),
      target('D', '0.15'),
      target('E', '0.15'),
    ];
    expect(movesOf(planRebalance(legs, targets))).toEqual(['C 50.00 D', 'C 16.67 E', 'A 50.00 E']);
  });

  it('leaves a difference under ¥1 alone, but not the dust of a dropped fund', () => {
    const legs = [leg('A', '500.40'), leg('B', '499.60'), leg('C', '0.02'), leg('D', '0.00')];
    const plan = planRebalance(legs, [target('A', '0.5'), target('B', '0.5')]);
    expect(movesOf(plan)).toEqual(['C 0.02 cash']);
  });

  it("sends to cash what is over a fund's daily cap", () => {
    const capped = target('B', '0.5', { terms: { dailyCap: '300.00' }, bought: '100' });
    const plan = planRebalance([leg('A', '1000.00')], [target('A', '0.5'), capped]);
    expect(movesOf(plan)).toEqual(['A 301.00 cash', 'A 199.00 B']);
    expect(plan.note).toBe('成分基金「B」每日限购 ¥300.00，超出的部分转入活钱仓。');
  });

  it('keeps a fund that cannot be sold, and shares the rest out in proportion', () => {
    const legs = [leg('A', '400.00', '400.00', { status: 'closed' }), leg('B', '600.00')];
    const plan = planRebalance(legs, [target('C', '0.75'), target('D', '0.25')]);
    expect(movesOf(plan)).toEqual(['B 450.00 C', 'B 150.00 D']);
    expect(plan.note).toBe('「A」已暂停交易，这部分份额保持不动。');
  });
});

import { toNav } from '@hecang/domain/number/decimal';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromFen, valueInFen, withoutPoint } from './fen';

const RUNS = { seed: 7, numRuns: 2000 };

test('whole-number valuation agrees with the rule that prices orders', () => {
  const units = fc.bigInt({ min: 0n, max: 10n ** 16n });
  const navs = fc.integer({ min: 1, max: 10 ** 9 }).map((steps) => toNav(Big(steps).div(10_000)));
  const agrees = fc.property(units, navs, (held, nav) => {
    expect(fromFen(valueInFen(held, withoutPoint(nav)))).toBe(valueOfUnits(fromFen(held), nav));
  });
  fc.assert(agrees, { ...RUNS, examples: [[1n, '0.5000']] });
});

test('an amount survives the trip through fen, losses included', () => {
  const survives = fc.property(fc.bigInt({ min: -100_000n, max: 100_000n }), (fen) => {
    expect(fromFen(fen)).toBe(Big(String(fen)).div(100).toFixed(2));
    expect(withoutPoint(fromFen(fen))).toBe(fen);
  });
  fc.assert(survives, RUNS);
});

import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sum } from '../number/decimal';
import { sellableUnits, splitLot, splitOldestUnits, takeFromLots, unitsIn } from './lot.rules';

const hundredths = fc.integer({ min: 1, max: 1e7 }).map((count) => Big(count).div(100).toFixed(2));
const anyLots = fc.array(
  fc.record({ confirmDate: fc.constant('2026-03-02'), units: hundredths, cost: hundredths }),
  { minLength: 1 },
);
const costOf = (lots) => sum(lots.map((lot) => lot.cost)).toFixed(2);

it('neither loses nor makes units or cost when part is taken', () => {
  const keepsTotals = (lots, percent) => {
    const units = unitsIn(lots).times(percent).div(100).round(2);
    const { taken, left } = takeFromLots(lots, units);
    expect(unitsIn(taken).toFixed(2)).toBe(units.toFixed(2));
    expect(unitsIn([...taken, ...left]).toFixed(2)).toBe(unitsIn(lots).toFixed(2));
    expect(costOf([...taken, ...left])).toBe(costOf(lots));
  };
  fc.assert(fc.property(anyLots, fc.integer({ min: 0, max: 100 }), keepsTotals), { seed: 1 });
});

it('keeps a sale of everything a sale of everything across a split', () => {
  const staysWhole = (lots, ratio) =>
    splitOldestUnits(lots, unitsIn(lots), ratio).eq(
      unitsIn(lots.map((lot) => splitLot(lot, ratio))),
    );
  fc.assert(fc.property(anyLots, fc.constantFrom('1.041', '0.3333'), staysWhole), { seed: 1 });
});

it('unlocks a lot the day after its confirmation, or after its holding period', () => {
  const lots = [{ confirmDate: '2026-03-03', units: '100.00', cost: '100.00' }];
  const on = (date, days) => sellableUnits({ lots, frozenUnits: '0.00' }, days, date);
  expect([on('2026-03-03', null), on('2026-03-04', null)]).toEqual(['0.00', '100.00']);
  expect([on('2026-04-01', 30), on('2026-04-02', 30)]).toEqual(['0.00', '100.00']);
});

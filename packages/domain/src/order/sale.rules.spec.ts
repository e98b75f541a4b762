import { expect, it } from 'vitest';
import { DEFAULT_LADDERS } from '../fund/fund-terms.rules';
import { estimateSale, priceSale, redemptionRate } from './sale.rules';

const bondLots = [
  { confirmDate: '2026-03-01', units: '1000.00', cost: '1000.00' },
  { confirmDate: '2026-03-28', units: '500.00', cost: '500.00' },
];
const confirmDate = '2026-03-31';

it('charges 300.00 on 10,000 hybrid units at 2.0000 held 5 days', () => {
  const lots = [{ confirmDate: '2026-03-26', units: '10000.00', cost: '15000.00' }];
  const terms = { units: '10000.00', nav: '2.0000', confirmDate, ladder: DEFAULT_LADDERS.hybrid };
  expect(priceSale(lots, terms)).toMatchObject({ fee: '300.00', proceeds: '19700.00' });
});

it('charges each bond lot by its own days held', () => {
  const terms = { units: '1200.00', nav: '1.0000', confirmDate, ladder: DEFAULT_LADDERS.bond };
  expect(priceSale(bondLots, terms)).toMatchObject({
    fee: '3.00',
    soldLots: [
      { units: '1000.00', daysHeld: 30, fee: '0.00' },
      { units: '200.00', daysHeld: 3, fee: '3.00' },
    ],
  });
});

it('estimates from the lots that open sales have not claimed', () => {
  const fund = { nav: '1.0000', redemptionLadder: DEFAULT_LADDERS.bond };
  const held = { lots: bondLots, frozenUnits: '1000.00' };
  expect(estimateSale(held, fund, { units: '100.00', confirmDate })).toMatchObject({ fee: '1.50' });
});

it('steps down on the very day that a step begins', () => {
  const rates = [6, 7, 29, 30, 179, 180].map((days) =>
    redemptionRate(DEFAULT_LADDERS.equity, days),
  );
  expect(rates).toEqual(['0.015', '0.01', '0.01', '0.005', '0.005', '0']);
});

import Big from 'big.js';
import { expect, it } from 'vitest';
import { buy, holdingOf, redeem, reread } from '../harness/trading';
import { startRealMarket } from './real-market';

const { newInvestor, travelTo } = await startRealMarket('2025-07-21 10:00');
const byCard = { source: 'bank' };
const distributionsOf = async (investor, code) =>
  (await investor.get(`/holdings/${code}/distributions`)).items;

it('buys ¥10,000 of 005827 and sells it all, at its real NAVs', async () => {
  const investor = await newInvestor({ cash: '10000' });
  const purchase = await buy(investor, '005827', '10000');
  await travelTo('2025-07-23 10:00');
  expect(await reread(investor, purchase)).toMatchObject({
    fee: '15.00',
    confirmDate: '2025-07-22',
    units: '5410.46',
  });

  const sale = await redeem(investor, '005827', '5410.46');
  await travelTo('2025-07-24 10:00');
  expect(await reread(investor, sale)).toMatchObject({
    status: 'settled',
    settleDate: '2025-07-24',
    amount: '10080.91',
    fee: '153.52',
  });
});

it("pays 0.0156 a unit for 013466's dividend of 2025-08-08, and shows no false loss", async () => {
  const investor = await newInvestor();
  await travelTo('2025-08-05 10:00');
  await buy(investor, '013466', '10000', byCard);
  await travelTo('2025-08-09 10:00');
  const { units, nav, navDate, totalProfit } = await holdingOf(investor, '013466');
  const dividend = Big(units).times('0.0156').toFixed(2);
  expect(navDate).toBe('2025-08-08');
  expect(totalProfit).toBe(Big(units).times(nav).round(2).plus(dividend).minus(10_000).toFixed(2));

  await travelTo('2025-08-11 10:00');
  expect(await distributionsOf(investor, '013466')).toMatchObject([{ amount: dividend }]);
  expect(await investor.get('/cash')).toMatchObject({ balance: dividend });
  expect(await holdingOf(investor, '013466')).toMatchObject({
    totalProfit,
    holdingProfit: totalProfit,
  });
});

it('pays the dividend of 08-20 on 160213 bought on 08-19 and confirmed on 08-21', async () => {
  const investor = await newInvestor();
  await travelTo('2025-08-19 10:00');
  const order = await buy(investor, '160213', '10000', byCard);
  await travelTo('2025-08-21 10:00');
  expect(await reread(investor, order)).toMatchObject({
    status: 'settled',
    confirmDate: '2025-08-21',
  });
  expect(await distributionsOf(investor, '160213')).toMatchObject([
    { date: '2025-08-20', amount: '3770.98' },
  ]);
});

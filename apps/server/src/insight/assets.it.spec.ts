import { beforeEach, expect, test } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, daily, redeem, restartAt } from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

const profitsOf = async (investor, query = '', unit = 'daily') =>
  Object.fromEntries(
    (await investor.get(`/profits/${unit}?${query}`)).items.map((day) => [day.date, day.profit]),
  );

test('a top-up of ¥5,000 on a flat day is a profit of 0.00', async () => {
  const investor = await server.newInvestor({ cash: '5000' });
  await server.travelTo('2026-03-03 10:00');
  expect(await investor.get('/assets')).toMatchObject({
    total: '5000.00',
    yesterdayProfit: '0.00',
    totalProfit: '0.00',
  });
  expect(await profitsOf(investor)).toEqual({ '2026-03-02': '0.00', '2026-03-03': '0.00' });
});

test('a dividend of 0.05 as the NAV goes from 1.5000 to 1.4500 is a profit of 0.00, paid or not', async () => {
  const navs = { ...daily('2026-02-27', '2026-03-03', '1.5'), '2026-03-04': '1.45' };
  const fund = await market.addFund({ standardFeeRate: '0', navs });
  await market.distribute(fund, '2026-03-04', { cashPerUnit: '0.05' });
  const investor = await server.newInvestor({ cash: '15000' });
  await buy(investor, fund, '15000');

  for (const [time, cash] of [
    ['2026-03-04 23:00', '0.00'],
    ['2026-03-05 10:00', '500.00'],
  ]) {
    await server.travelTo(time);
    expect(await profitsOf(investor)).toMatchObject({ '2026-03-04': '0.00' });
    expect(await investor.get('/assets')).toMatchObject({ total: '15000.00', parts: { cash } });
  }
});

test('a late NAV changes the profit of its own day, also after that day was read', async () => {
  const fund = await market.addFund({ navs: daily('2026-02-27', '2026-03-02', '1') });
  const investor = await server.newInvestor({ cash: '10000' });
  await buy(investor, fund, '10000');
  await server.travelTo('2026-03-04 10:00');
  expect(Object.values(await profitsOf(investor))).toEqual(['-15.00', '0.00', '0.00']);
  await market.publishNavs(fund, { '2026-03-03': '1.1' });
  expect(Object.values(await profitsOf(investor))).toEqual(['-15.00', '998.50', '0.00']);
});

test('money under way counts in the total, and says when it arrives', async () => {
  const fund = await market.addFund({ navs: daily('2026-02-27', '2026-03-06', '1') });
  const investor = await server.newInvestor({ cash: '20000' });
  await buy(investor, fund, '10000');
  await server.travelTo('2026-03-04 10:00');
  const payout = await redeem(investor, fund, '1000', 'bank');
  await server.travelTo('2026-03-05 10:00');
  await redeem(investor, fund, '200');
  await buy(investor, fund, '300');
  await buy(investor, fund, '700', { source: 'bank' });
  await investor.trade('/cash/withdraw', { amount: '50', speed: 'normal' });

  expect(await investor.get('/assets')).toMatchObject({
    total: '20670.00',
    totalProfit: '-30.00',
    parts: { funds: '8985.00', cash: '9650.00', deposits: '0.00', transit: '2035.00' },
    underWay: [
      { kind: 'buy', count: 2, amount: '1000.00', arrivalDate: '2026-03-06' },
      { kind: 'sale', count: 1, amount: '197.00', arrivalDate: '2026-03-06' },
      { kind: 'withdrawal', count: 1, amount: '50.00', arrivalDate: '2026-03-06' },
      { kind: 'payout', amount: '985.00', arrivalDate: '2026-03-09', latestId: payout.id },
    ],
  });
});

test('a fund that was sold stays in the total profit, and Monday shows the profit of Friday', async () => {
  const rising = { ...daily('2026-02-27', '2026-03-05', '1'), '2026-03-06': '1.1' };
  const falling = { ...daily('2026-02-27', '2026-03-03', '2'), '2026-03-04': '1.5' };
  const free = { standardFeeRate: '0', redemptionLadder: '[{"fromDays": 0, "rate": "0"}]' };
  const kept = await market.addFund({ ...free, navs: rising });
  const sold = await market.addFund({ ...free, navs: falling });
  const investor = await server.newInvestor({ cash: '3000' });
  await buy(investor, kept, '1000');
  await buy(investor, sold, '2000');
  await server.travelTo('2026-03-04 10:00');
  await redeem(investor, sold, '1000');
  await server.travelTo('2026-03-09 10:00');

  expect(await investor.get('/assets')).toMatchObject({
    profitDate: '2026-03-06',
    yesterdayProfit: '100.00',
    holdingProfit: '100.00',
    totalProfit: '-400.00',
  });
  expect(await profitsOf(investor, `from=2026-03-04&to=2026-03-06&fundCode=${sold}`)).toEqual({
    '2026-03-04': '-500.00',
    '2026-03-05': '0.00',
    '2026-03-06': '0.00',
  });
  expect(await profitsOf(investor, '', 'monthly')).toEqual({ '2026-03-01': '-400.00' });
  expect(await profitsOf(investor, '', 'yearly')).toEqual({ '2026-01-01': '-400.00' });
  expect((await investor.get('/profits/sources')).items).toMatchObject([
    { fundCode: kept, profit: '100.00' },
    { fundCode: sold, profit: '-500.00' },
  ]);
  expect((await investor.get('/profits/sources?from=2026-03-05')).items).toHaveLength(1);
  expect((await investor.get('/assets/chart')).items.at(-1)).toEqual({
    date: '2026-03-09',
    assets: '2600.00',
    invested: '3000.00',
  });
});

test('a span is cut to the days of the investor, and one that runs backwards is refused', async () => {
  const user = await server.newUser();
  expect(await user.get('/assets')).toMatchObject({ total: '0.00', holdings: [] });
  expect(await profitsOf(user, 'from=0000-01-01&to=9999-12-31')).toEqual({ '2026-03-02': '0.00' });
  expect(await profitsOf(user, 'from=&to=0000-01-01&fundCode=')).toEqual({});
  expect((await user.get('/profits/sources?from=9999-12-31')).items).toEqual([]);
  await expect(profitsOf(user, 'from=2026-03-02&to=2026-03-01')).rejects.toThrow('不能早于');
  expect(await outcomeOf(server.guest.get('/assets'))).not.toBe('accepted');
});

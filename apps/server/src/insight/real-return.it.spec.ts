import { beforeEach, expect, test } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { buy, cancel, convert, daily, redeem, restartAt } from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

await server.db.run(`INSERT INTO indices (code, name) VALUES ('000300', '沪深300')`);
await server.db.run(
  `INSERT INTO index_closes VALUES ('000300', '2026-03-02', 4000), ('000300', '2026-03-04', 4200)`,
);

async function comparisonOf(investor, period = 'all') {
  const { comparison } = await investor.get(`/profits/real-return?period=${period}`);
  return comparison;
}

/** Units are rounded, which moves a return in its sixth place. */
const near = (rate) => expect.toSatisfy((actual) => Math.abs(actual - rate) < 1e-5);

test('buying once has no timing in it, and is annualised only from 90 days', async () => {
  const navs = {
    ...daily('2026-02-27', '2026-03-03', '2'),
    '2026-03-04': '2.1',
    '2026-03-05': '1.05',
  };
  const fund = await market.addFund({ navs });
  await market.distribute(fund, '2026-03-04', { cashPerUnit: '0.1' });
  await market.distribute(fund, '2026-03-05', { splitRatio: '2' });
  const investor = await server.newInvestor({ cash: '10000' });
  await buy(investor, fund, '10000');
  expect(await comparisonOf(investor)).toBeNull();
  await server.travelTo('2026-03-03 10:00');
  await investor.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' });
  await server.travelTo('2026-03-06 10:00');

  const inAll = { investor: near(0.09835), funds: '0.1', timing: near(0), fees: near(-0.00165) };
  await restartAt(server, '2026-05-30 10:00');
  expect(await comparisonOf(investor)).toMatchObject({
    ...inAll,
    index: '0.05',
    annualised: false,
  });
  expect(await comparisonOf(investor, 'month')).toMatchObject({
    from: '2026-04-30',
    investor: '0',
  });

  await restartAt(server, '2026-05-31 10:00');
  expect(await comparisonOf(investor)).toMatchObject({
    annualised: true,
    timing: near(0),
    funds: near(1.1 ** (365 / 90) - 1),
    index: near(1.05 ** (365 / 90) - 1),
  });
});

test('buying at the top of a fund that ends where it began is a loss that timing explains', async () => {
  const navs = { ...daily('2026-02-27', '2026-03-04', '1'), '2026-03-03': '2' };
  const fund = await market.addFund({ standardFeeRate: '0', navs });
  const investor = await server.newInvestor({ cash: '2000' });
  await buy(investor, fund, '1000');
  await server.travelTo('2026-03-03 10:00');
  await buy(investor, fund, '1000');
  await server.travelTo('2026-03-04 23:00');

  // 1000g² + 1000g = 1500, where g is a day's growth.
  const loss = (((Math.sqrt(7) - 1) / 2) ** 2 - 1).toFixed(8);
  expect(await comparisonOf(investor)).toMatchObject({ investor: loss, funds: '0', timing: loss });
});

test('the fee bill adds up confirmed orders by kind and fund, with what the discount saved', async () => {
  const navs = daily('2026-02-27', '2026-03-05', '1');
  const discounted = await market.addFund({ navs });
  const excluded = await market.addFund({ navs, discountExcluded: true });
  const investor = await server.newInvestor({ cash: '30000' });
  await buy(investor, discounted, '10000');
  await buy(investor, excluded, '10000');
  await cancel(investor, await buy(investor, discounted, '5000'));
  await server.travelTo('2026-03-04 10:00');
  await redeem(investor, discounted, '2000');
  await convert(investor, excluded, '1000', discounted);
  await server.travelTo('2026-03-05 10:00');
  await buy(investor, discounted, '5000');

  expect(await investor.get('/fees?from=2026-01-01&to=2026-12-31')).toMatchObject({
    paid: '211.48',
    saved: '148.30',
    byKind: [
      { kind: 'buy', orderCount: 2, paid: '165.00', saved: '135.00' },
      { kind: 'redeem', orderCount: 1, paid: '30.00', saved: '0.00' },
      { kind: 'convert', orderCount: 2, paid: '16.48', saved: '13.30' },
    ],
    byFund: [
      { fundCode: excluded, paid: '165.00', saved: '0.00' },
      { fundCode: discounted, paid: '46.48', saved: '148.30' },
    ],
  });
  expect(await investor.get('/fees?to=2025-12-31')).toMatchObject({ paid: '0.00', byFund: [] });
});

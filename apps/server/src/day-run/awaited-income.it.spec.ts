import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { buy, daily } from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);
const operator = await server.staff('operations');
const awaited = async () => (await operator.get('/staff/overview')).awaitedIncomes;

it('shows staff each unpublished day that holds up income, until it is imported', async () => {
  const moneyFund = await market.addFund({ name: '青岚货币', type: 'money' });
  await market.publishIncomes(moneyFund, daily('2026-03-01', '2026-03-03', '0.45'));
  await market.publishIncomes('000198', { '2026-03-04': '0.45' });
  await server.newInvestor();
  await server.newInvestor({ cash: '1000' });
  await buy(await server.newInvestor({ cash: '2000' }), moneyFund, '1000');
  await server.travelTo('2026-03-03 09:00');
  expect(await awaited()).toEqual([]);

  await server.travelTo('2026-03-05 09:00');
  expect(await awaited()).toEqual([
    { fundCode: '000198', fundName: null, date: '2026-03-03', investorCount: 2 },
    { fundCode: moneyFund, fundName: '青岚货币', date: '2026-03-04', investorCount: 1 },
  ]);
  expect((await operator.get('/staff/queues')).items).toContainEqual({
    title: '缺少的万份收益',
    page: 'today',
    count: 2,
  });

  await market.publishIncomes('000198', { '2026-03-03': '0.45' });
  await market.publishIncomes(moneyFund, { '2026-03-04': '0.45' });
  await server.travelTo('2026-03-05 09:01');
  expect(await awaited()).toEqual([]);
});

import { expect, test } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, buy, reread } from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);
const operator = await server.staff('operations');
const overview = () => operator.get('/staff/overview');
const countOf = async (title) =>
  (await operator.get('/staff/queues')).items.find((queue) => queue.title === title)?.count;

test('an order that waits for its NAV is shown until the NAV has confirmed it', async () => {
  const fundCode = await market.addFund({ navs: { '2026-02-27': '1.0000' } });
  const investor = await server.newInvestor({ cash: '1000' });
  const order = await buy(investor, fundCode, '1000');
  await server.travelTo('2026-03-03 09:00');
  expect(await countOf('等待净值的订单')).toBe(1);
  expect((await overview()).awaitedNavs).toEqual([
    { fundCode, fundName: '青岚成长混合A', date: '2026-03-02', flagged: false, orderCount: 1 },
  ]);

  await market.publishNavs(fundCode, { '2026-03-02': '1.0000' });
  await operator.post('/staff/overview/day-runs');
  expect(await reread(investor, order)).toMatchObject({ status: 'settled', units: '998.50' });
  expect((await overview()).awaitedNavs).toEqual([]);
});

test('a run that should have begun is shown, and can be started', async () => {
  server.clock.set(shanghai('2026-03-03 22:30'));
  const close = { kind: 'close', date: '2026-03-03' };
  expect((await overview()).runs[0]).toMatchObject({ ...close, startedAt: null });
  await operator.post('/staff/overview/day-runs');
  expect((await overview()).runs[0]).toMatchObject({
    ...close,
    finishedAt: '2026-03-03T14:30:00.000Z',
  });
});

test('asking the bank clears a transfer with an unknown outcome', async () => {
  const investor = await server.newInvestor();
  server.bank.mode = 'timeout';
  await investor.trade('/cash/top-up', { amount: '500' });
  const { items } = await operator.get('/staff/overview/transfers');
  expect(items).toMatchObject([{ userId: investor.id, direction: 'debit', amount: '500.00' }]);

  server.bank.mode = 'ok';
  await operator.post(`/staff/overview/transfers/${items[0].id}/chase`);
  expect(await countOf('结果未知的转账')).toBe(0);
  expect(await balanceOf(investor)).toBe('500.00');
});

test('the morning run reconciles, and a later difference is named', async () => {
  await server.travelTo('2026-03-04 09:00');
  await server.drainOutbox();
  expect((await overview()).reconciliation).toMatchObject({ differenceCount: 0 });

  const { id } = await server.newInvestor();
  const setCash = (cash) =>
    server.db.run('UPDATE balances SET cash = $2 WHERE user_id = $1', [id, cash]);
  await setCash('0.01');
  await operator.post('/staff/overview/reconciliation');
  await setCash('0');
  expect((await overview()).reconciliation.differences).toEqual([
    { userId: id, subject: 'cash balance', stored: '0.01', recomputed: '0.00' },
  ]);
});

test('staff see only the queues of their roles', async () => {
  const agent = await server.staff('agent');
  expect((await agent.get('/staff/queues')).items).toEqual([
    { title: '排队中的咨询', page: 'desk', count: 0 },
  ]);
  expect(await outcomeOf(agent.get('/staff/overview'))).toBe('ROLE_REQUIRED');
});

test.each([
  ['2027-10-31', null],
  ['2027-11-01', '2027-12-31'],
  ['2028-01-05', '2027-12-31'],
])('on %s the calendar warning is %s', async (date, warning) => {
  server.clock.set(shanghai(`${date} 09:00`));
  expect((await overview()).calendarEndsOn).toBe(warning);
});

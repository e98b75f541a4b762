import { beforeEach, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, buy, daily, reread, restartAt } from '../../../../test/harness/trading';
import { SettleDayUseCase } from '../settlement/settle-day.usecase';
import { OrdersFinishedEvent } from './orders-finished.event';
import { PlaceOrdersUseCase } from './place-orders.usecase';

const server = await startTestServer();
const { app, db, travelTo } = server;
const navs = daily('2026-03-01', '2026-03-13', '1');
const addFund = (terms = {}) =>
  testMarket(server).addFund({ standardFeeRate: '0', navs, ...terms });
const [fund, other] = [await addFund({ code: '800001' }), await addFund({ code: '800002' })];

let onFinished = async (_orders) => {};
app.get(OrdersFinishedEvent).listen((_tx, orders) => onFinished(orders));
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

async function place(...instructions) {
  const { results } = await db.transaction((tx) =>
    app.get(PlaceOrdersUseCase).execute(tx, instructions),
  );
  return results.map((result) => result.code ?? 'placed');
}
const buying = ({ id }, amount, more = {}) => ({
  userId: id,
  kind: 'buy',
  fundCode: fund,
  amount,
  source: 'cash',
  ...more,
});

it('refuses each order on its own, against what the earlier ones left', async () => {
  const [rich, poor] = [await server.newInvestor({ cash: '150' }), await server.newInvestor()];
  const parent = { kind: 'plan', id: '7' };
  const outcomes = await place(
    buying(rich, '100', { parent }),
    buying(poor, '10'),
    buying(rich, '100'),
    buying(rich, '50'),
  );
  expect(outcomes).toEqual(['placed', 'INSUFFICIENT_BALANCE', 'INSUFFICIENT_BALANCE', 'placed']);
  expect(await balanceOf(rich)).toBe('0.00');
  expect((await rich.get('/orders?kind=plan&parentId=7')).items).toMatchObject([
    { amount: '100.00' },
  ]);
});

it("keeps a portfolio's units apart, with no minimum, through a conversion too", async () => {
  const investor = await server.newInvestor({ cash: '105' });
  const leg = { portfolioId: '3', parent: { kind: 'portfolio', id: '1' } };
  await place(buying(investor, '100'), buying(investor, '5', leg));
  await travelTo('2026-03-10 10:00');
  const converting = (units) => ({
    ...leg,
    userId: investor.id,
    kind: 'convert',
    fundCode: fund,
    targetFundCode: other,
    units,
  });
  expect(await place(converting('5.01'), converting('2.00'))).toEqual([
    'INSUFFICIENT_UNITS',
    'placed',
  ]);
  await travelTo('2026-03-11 10:00');
  expect((await investor.get('/holdings')).items).toMatchObject([
    { fundCode: fund, portfolioId: null, units: '100.00' },
    { fundCode: fund, portfolioId: '3', units: '3.00' },
    { fundCode: other, portfolioId: '3', units: '1.98' },
  ]);
});

it('buys a private fund only as a subscription', async () => {
  const investor = await server.newInvestor({ cash: '100' });
  await db.run("UPDATE accounts SET hnw_status = 'approved' WHERE user_id = $1", [investor.id]);
  const order = buying(investor, '100', {
    fundCode: await addFund({ code: '800003', type: 'private' }),
  });
  expect(await place(order, { ...order, privateSubscription: true })).toEqual([
    'PRIVATE_FUND',
    'placed',
  ]);
});

it('settles an order once, however the run is interrupted, repeated or doubled', async () => {
  const investor = await server.newInvestor({ cash: '100' });
  const order = await buy(investor, fund, '100');
  const settle = () => app.get(SettleDayUseCase).execute('2026-03-03');
  onFinished = () => Promise.reject(new Error('Connection terminated'));
  await expect(settle()).rejects.toThrow('Connection terminated');
  expect(await reread(investor, order)).toMatchObject({ status: 'submitted' });

  const finished = [];
  onFinished = async (orders) => finished.push(...orders.filter(({ id }) => id === order.id));
  await Promise.all([settle(), settle()]);
  await settle();
  expect(finished).toMatchObject([{ status: 'settled' }]);
  expect((await investor.get('/holdings')).items).toMatchObject([{ units: '100.00' }]);
});

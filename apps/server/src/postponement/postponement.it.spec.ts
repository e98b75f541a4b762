import { Readable } from 'node:stream';
import { beforeEach, expect, it } from 'vitest';
import { testPortfolios } from '../../../../test/harness/portfolios';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import {
  balanceOf,
  buy,
  cancel,
  convert,
  daily,
  noticesOf,
  redeem,
  reread,
  restartAt,
} from '../../../../test/harness/trading';
import { SaveClosuresUseCase } from '../calendar/save-closures.usecase';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';
import { Broadcast } from '../platform/database/broadcast';
import { listNewClosures } from './new-closure.queries';

const server = await startTestServer();
const { app, db, newInvestor, travelTo } = server;
const market = testMarket(server);
const operator = await server.staff('operations');
const [THURSDAY, FRIDAY, MONDAY] = ['2026-03-05', '2026-03-06', '2026-03-09'];

await market.publishIncomes('000198', daily('2026-03-01', '2026-03-12', '1'));
const navs = { ...daily('2026-02-27', '2026-03-04', '1'), [FRIDAY]: '1.25' };
const fund = await market.addFund({ standardFeeRate: '0', navs });

beforeEach(async () => {
  await db.transaction((tx) => app.get(SaveClosuresUseCase).execute(tx, [], [THURSDAY]));
  await app.get(Broadcast).caughtUp();
  await restartAt(server, '2026-03-02 10:00');
});

const runDue = () => operator.post('/staff/overview/day-runs');
async function closeThursday() {
  await operator.post('/staff/closures', {
    name: '台风',
    days: { first: THURSDAY, last: THURSDAY },
  });
  await runDue();
  await app.get(Broadcast).caughtUp();
}
const incomeOf = async (investor) => (await investor.get('/cash')).totalIncome;

it('moves a buy to the next trading day, tells of it once, and lets its cash earn until then', async () => {
  const investor = await newInvestor({ cash: '10000' });
  await travelTo('2026-03-04 16:00');
  const order = await buy(investor, fund, '10000');
  await closeThursday();
  expect(await reread(investor, order)).toMatchObject({ tradeDate: FRIDAY, confirmDate: MONDAY });

  await travelTo(`${MONDAY} 10:00`);
  expect(await reread(investor, order)).toMatchObject({ status: 'settled', units: '8000.00' });
  expect(await incomeOf(investor)).toBe('3.00');
  expect(await noticesOf(server, investor)).toMatchObject([
    { body: '青岚成长混合A：按3月6日的净值成交，预计3月9日确认' },
    { title: '买入已确认' },
  ]);
});

it('lets a moved order be cancelled until its new cut-off, with no income lost', async () => {
  const investor = await newInvestor({ cash: '10000' });
  await travelTo('2026-03-04 16:00');
  const order = await buy(investor, fund, '10000');
  await closeThursday();
  await travelTo(`${FRIDAY} 14:59`);
  await cancel(investor, order);
  await travelTo(`${MONDAY} 10:00`);
  expect(await balanceOf(investor)).toBe('10006.00');
});

it('moves a normal withdrawal, which earns until it arrives', async () => {
  const investor = await newInvestor({ cash: '10000' });
  await travelTo('2026-03-04 16:00');
  const { id } = await investor.trade('/cash/withdraw', { amount: '10000', speed: 'normal' });
  await closeThursday();
  await travelTo(`${FRIDAY} 10:00`);
  expect(await investor.get(`/cash/moves/${id}`)).toMatchObject({
    status: 'scheduled',
    arrivalDate: MONDAY,
  });
  await travelTo('2026-03-10 10:00');
  expect(await investor.get(`/cash/moves/${id}`)).toMatchObject({ status: 'succeeded' });
  expect(await incomeOf(investor)).toBe('6.00');
});

it('moves the later steps of orders that traded before the closed day', async () => {
  const investor = await newInvestor({ cash: '1000' });
  const slowFund = await market.addFund({ confirmLag: 2, navs });
  await buy(investor, fund, '1000');
  await travelTo('2026-03-04 10:00');
  const sale = await redeem(investor, fund, '100', 'bank');
  const conversion = await convert(investor, fund, '100', slowFund);
  await closeThursday();
  expect(await reread(investor, sale)).toMatchObject({
    confirmDate: FRIDAY,
    settleDate: '2026-03-10',
  });
  for (const id of [conversion.id, conversion.linkedOrderId]) {
    expect(await reread(investor, { id })).toMatchObject({
      tradeDate: '2026-03-04',
      confirmDate: MONDAY,
    });
  }
});

it("moves a confirmed sale's payout", async () => {
  await restartAt(server, '2026-02-27 10:00');
  const investor = await newInvestor();
  await buy(investor, fund, '1000', { source: 'bank' });
  await travelTo('2026-03-03 10:00');
  const sale = await redeem(investor, fund, '100', 'bank');
  await travelTo('2026-03-04 10:00');
  await closeThursday();
  await travelTo(`${FRIDAY} 10:00`);
  expect(await reread(investor, sale)).toMatchObject({ status: 'confirmed', settleDate: MONDAY });
});

it('ends the wait for the NAV of a day whose closure is imported afterwards', async () => {
  const investor = await newInvestor({ cash: '1000' });
  await travelTo(`${THURSDAY} 10:00`);
  const order = await buy(investor, fund, '1000');
  await travelTo(`${FRIDAY} 10:00`);
  expect((await reread(investor, order)).reason).toContain('尚未公布');

  const open = () => Readable.from(`date,name\n${THURSDAY},台风`);
  await app.get(ImportMarketFileUseCase).execute({ name: 'closures.csv', open });
  await runDue();
  expect(await reread(investor, order)).toMatchObject({ tradeDate: FRIDAY, reason: null });
});

it("starts a portfolio's new weights at the first close that there is", async () => {
  const { addPortfolio } = await testPortfolios(server);
  const [stocks, bonds] = [fund, await market.addFund({ type: 'bond', navs })];
  const portfolio = await addPortfolio({ [stocks]: '0.5', [bonds]: '0.5' });
  await travelTo('2026-03-04 16:00');
  await portfolio.publish(2, { [stocks]: '0.2', [bonds]: '0.8' });
  await closeThursday();
  await travelTo(`${MONDAY} 10:00`);
  expect((await server.guest.get(`${portfolio.path}/chart`)).rebalanceDates).toEqual([FRIDAY]);
});

it('keeps looking at a closure until every server must have heard of it', async () => {
  await db.run("INSERT INTO closures VALUES ($1, '台风')", [THURSDAY]);
  await db.run("UPDATE new_closures SET added_at = 'infinity'");
  await travelTo('2026-03-03 10:00');
  expect(await listNewClosures(db)).toEqual([THURSDAY]);
  await db.run("UPDATE new_closures SET added_at = now() - interval '2 minutes'");
  await travelTo('2026-03-04 10:00');
  expect(await listNewClosures(db)).toEqual([]);
});

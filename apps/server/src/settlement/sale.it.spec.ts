import { beforeEach, expect, it } from 'vitest';
import { FAILING_CARDS } from '../../../../dev/stand-ins/identities';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import {
  balanceOf,
  buy,
  cancel,
  convert,
  daily,
  holdingOf,
  noticesOf,
  redeem,
  reread,
  restartAt,
} from '../../../../test/harness/trading';

const server = await startTestServer();
const { travelTo } = server;
const market = testMarket(server);
const addFund = (terms = {}) =>
  market.addFund({ standardFeeRate: '0', navs: daily('2026-02-06', '2026-03-13', '2'), ...terms });

beforeEach(() => restartAt(server, '2026-02-10 10:00'));

/** Holds 1,000 units that cost ¥2,000, on the last trading day before the Spring Festival. */
async function holderOf(fund, identity = {}) {
  const investor = await server.newInvestor(identity);
  await buy(investor, fund, '2000', { source: 'bank' });
  await travelTo('2026-02-13 14:59:59');
  return investor;
}

it('pays a sale of Friday 02-13 at 14:59:59 into cash on 02-24, and to the bank on 02-26', async () => {
  const fund = await addFund();
  const investor = await holderOf(fund);
  const toCash = await redeem(investor, fund, '400');
  const toBank = await redeem(investor, fund, '600', 'bank');
  expect([toCash.settleDate, toBank.settleDate]).toEqual(['2026-02-24', '2026-02-26']);
  expect(await outcomeOf(redeem(investor, fund, '0.01'))).toBe('INSUFFICIENT_UNITS');

  await travelTo('2026-02-24 06:00');
  expect(await balanceOf(investor)).toBe('792.00');
  expect(await reread(investor, toBank)).toMatchObject({
    status: 'confirmed',
    amount: '1188.00',
    soldLots: [{ confirmDate: '2026-02-11', daysHeld: 13, rate: '0.01', fee: '12.00' }],
  });
  expect(await holdingOf(investor, fund)).toMatchObject({ units: '0.00', cost: '0.00', lots: [] });
  expect((await investor.get('/holdings')).items).toEqual([]);
  await travelTo('2026-02-26 06:00');
  expect(await reread(investor, toBank)).toMatchObject({
    status: 'settled',
    bankStatus: 'credited',
  });
});

it('dates a buy on the make-up Saturday 02-14 as 02-24, to confirm on 02-25', async () => {
  await restartAt(server, '2026-02-14 10:00');
  const order = await buy(await server.newInvestor(), await addFund(), '100', { source: 'bank' });
  expect(order).toMatchObject({ tradeDate: '2026-02-24', confirmDate: '2026-02-25' });
});

it('confirms a QDII sale on T+2 and pays the bank on T+7', async () => {
  const fund = await addFund({ type: 'qdii', confirmLag: 2 });
  expect(await redeem(await holderOf(fund), fund, '1', 'bank')).toMatchObject({
    confirmDate: '2026-02-25',
    settleDate: '2026-03-04',
  });
});

it('counts -100.00 unrealised and -500.00 in all after selling 800 units at 1.5000', async () => {
  const navs = { ...daily('2026-02-09', '2026-02-12', '2'), '2026-02-13': '1.5' };
  const fund = await addFund({ type: 'bond', navs });
  const investor = await holderOf(fund);
  await redeem(investor, fund, '800');
  await travelTo('2026-02-24 06:00');
  expect(await holdingOf(investor, fund)).toMatchObject({
    cost: '400.00',
    holdingProfit: '-100.00',
    totalProfit: '-500.00',
  });
});

it('lands a returned payout in the cash account, with a notice', async () => {
  const fund = await addFund({ type: 'bond' });
  const investor = await holderOf(fund, { cardNumber: FAILING_CARDS.returnsPayouts });
  const order = await redeem(investor, fund, '1000', 'bank');
  await travelTo('2026-02-26 06:00');
  expect(await reread(investor, order)).toMatchObject({
    status: 'settled',
    bankStatus: 'returned',
  });
  expect(await balanceOf(investor)).toBe('2000.00');
  expect((await noticesOf(server, investor)).at(-1).body).toContain('¥2,000.00 已存入活钱仓');
});

it('refuses to sell a closed fund, or within a holding period', async () => {
  const [closing, locked] = [await addFund(), await addFund({ holdingDays: 30 })];
  const investor = await server.newInvestor({ cash: '200' });
  for (const fund of [closing, locked]) await buy(investor, fund, '100');
  await travelTo('2026-02-13 10:00');
  await server.db.run("UPDATE funds SET status = 'closed' WHERE code = $1", [closing]);
  expect(await outcomeOf(redeem(investor, closing, '1'))).toBe('FUND_NOT_SELLABLE');
  expect(await outcomeOf(redeem(investor, locked, '1'))).toBe('INSUFFICIENT_UNITS');
});

it('converts with both fees, and confirms both legs with the slower fund', async () => {
  const from = await addFund();
  const navs = daily('2026-02-12', '2026-02-13', '1.25');
  const to = await addFund({ standardFeeRate: '0.015', confirmLag: 2, navs });
  const investor = await holderOf(from);
  const sale = await convert(investor, from, '1000', to);
  await travelTo('2026-02-24 06:00');
  expect(await reread(investor, sale)).toMatchObject({ kind: 'convert', status: 'submitted' });
  await travelTo('2026-02-25 06:00');
  expect((await investor.get('/orders')).items.slice(0, 2)).toMatchObject([
    { id: sale.linkedOrderId, status: 'settled', amount: '1980.00', fee: '2.97', units: '1581.62' },
    { id: sale.id, status: 'settled', fee: '20.00', destination: 'fund', targetFundCode: to },
  ]);
  expect(await balanceOf(investor)).toBe('0.00');
});

it("checks a conversion's target, and cancels its legs together", async () => {
  const [from, to] = [await addFund(), await addFund()];
  const investor = await holderOf(from, { riskLevel: 'R2' });
  const attempt = (target, more = {}) => outcomeOf(convert(investor, from, '1000', target, more));
  expect(await attempt(await addFund({ status: 'suspended' }))).toBe('FUND_NOT_BUYABLE');
  expect(await attempt(await addFund({ dailyCap: '1000' }))).toBe('DAILY_CAP_EXCEEDED');
  expect(await attempt(from)).toBe('SAME_FUND');
  expect(await attempt(to, { riskConfirmed: false })).toBe('RISK_CONFIRMATION_REQUIRED');

  const sale = await convert(investor, from, '1000', to);
  await cancel(investor, { id: sale.linkedOrderId });
  expect(await reread(investor, sale)).toMatchObject({ status: 'cancelled' });
  expect(await holdingOf(investor, from)).toMatchObject({ sellableUnits: '1000.00' });
});

it('waits five trading days for a NAV, then fails each order back to its source', async () => {
  const [priced, silent] = [
    await addFund(),
    await addFund({ navs: daily('2026-02-09', '2026-02-12', '2') }),
  ];
  const investor = await server.newInvestor({ cash: '4100' });
  for (const fund of [priced, silent]) await buy(investor, fund, '2000');
  await travelTo('2026-02-13 10:00');
  const orders = [
    await buy(investor, silent, '100'),
    await redeem(investor, silent, '1'),
    await convert(investor, silent, '999', priced),
    { id: (await convert(investor, priced, '1000', silent)).linkedOrderId },
  ];
  const states = () => Promise.all(orders.map((order) => reread(investor, order)));

  await travelTo('2026-03-02 06:00');
  const waiting = { status: 'submitted', reason: expect.stringContaining('2月13日的净值尚未公布') };
  expect(await states()).toMatchObject(orders.map(() => waiting));
  await travelTo('2026-03-03 06:00');
  expect(await states()).toMatchObject(orders.map(() => ({ status: 'failed' })));
  // The buy's ¥100, and the ¥1,980 of the sale whose purchase alone failed.
  expect(await balanceOf(investor)).toBe('2080.00');
  expect(await holdingOf(investor, silent)).toMatchObject({ sellableUnits: '1000.00' });
});

it('takes no flagged NAV, and confirms once it is accepted', async () => {
  const fund = await addFund();
  const flag = (flagged) =>
    server.db.run('UPDATE navs SET flagged = $2 WHERE fund_code = $1', [fund, flagged]);
  const investor = await server.newInvestor({ cash: '100' });
  const order = await buy(investor, fund, '100');
  await flag(true);
  await travelTo('2026-02-11 06:00');
  expect(await reread(investor, order)).toMatchObject({ status: 'submitted' });
  await flag(false);
  await travelTo('2026-02-12 06:00');
  expect(await reread(investor, order)).toMatchObject({
    units: '50.00',
    confirmDate: '2026-02-12',
  });
  expect((await noticesOf(server, investor)).map(({ title }) => title)).toEqual([
    '买入确认延后',
    '买入已确认',
  ]);
});

it('settles a sale that brings under a fen, and sends the bank nothing', async () => {
  const fund = await addFund({ navs: daily('2026-02-06', '2026-03-13', '0.4') });
  const investor = await holderOf(fund);
  const order = await redeem(investor, fund, '0.01', 'bank');
  await travelTo('2026-02-26 10:00');
  const settled = { status: 'settled', amount: '0.00', bankStatus: null };
  expect(await reread(investor, order)).toMatchObject(settled);
});

it('fails a sale that a reverse split has rounded to no units', async () => {
  const fund = await addFund();
  await market.distribute(fund, '2026-02-13', { splitRatio: '0.5' });
  const investor = await holderOf(fund);
  const [most, rest] = [
    await redeem(investor, fund, '999.99'),
    await redeem(investor, fund, '0.01'),
  ];
  await travelTo('2026-02-24 10:00');
  expect(await reread(investor, most)).toMatchObject({ status: 'settled', units: '500.00' });
  expect(await reread(investor, rest)).toMatchObject({ status: 'failed', units: '0.00' });
  expect(await holdingOf(investor, fund)).toMatchObject({ units: '0.00', cost: '0.00' });
});

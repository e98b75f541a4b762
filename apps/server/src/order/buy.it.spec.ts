import { expect, it } from 'vitest';
import { FAILING_CARDS } from '../../../../dev/stand-ins/identities';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';
import {
  balanceOf,
  buy,
  cancel,
  holdingOf,
  noticesOf,
  reread,
} from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);
const navs = { '2026-02-27': '1.0000', '2026-03-02': '1.0025', '2026-03-03': '2.0000' };
const fundWith = (terms = {}) => market.addFund({ navs, ...terms });
const fund = await fundWith();
const byCard = { source: 'bank' };

it('makes one order of a buy that is tapped twice, and two of two deliberate buys', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  const body = { kind: 'buy', fundCode: fund, amount: '100', source: 'cash' };
  const tap = (key) => investor.trade('/orders', body, key);
  const [first, again, other] = await Promise.all([tap('a'), tap('a'), tap('b')]);
  expect([again.id === first.id, other.id === first.id]).toEqual([true, false]);
  expect(await investor.get('/cash')).toMatchObject({ balance: '800.00', frozen: '200.00' });
});

it('never overdraws under concurrent buys', async () => {
  const investor = await server.newInvestor({ cash: '250' });
  const outcomes = await Promise.all([1, 2, 3, 4].map(() => outcomeOf(buy(investor, fund, '100'))));
  expect(outcomes.filter((outcome) => outcome === 'INSUFFICIENT_BALANCE')).toHaveLength(2);
  expect(await balanceOf(investor)).toBe('50.00');
});

it('needs a risk mismatch confirmed, stores that, and refuses an expired assessment', async () => {
  const investor = await server.newInvestor({ cash: '1000', riskLevel: 'R2' });
  const unconfirmed = buy(investor, fund, '100', { riskConfirmed: false });
  expect(await outcomeOf(unconfirmed)).toBe('RISK_CONFIRMATION_REQUIRED');
  expect(await buy(investor, fund, '100')).toMatchObject({ riskConfirmed: true });
  await server.db.run("UPDATE accounts SET risk_assessed_at = '2025-03-01' WHERE user_id = $1", [
    investor.id,
  ]);
  expect(await outcomeOf(buy(investor, fund, '100'))).toBe('ASSESSMENT_EXPIRED');
});

it('refuses what cannot be bought, and hides a private fund', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  const attempt = async (terms) => outcomeOf(buy(investor, await fundWith(terms), '100'));
  expect(await attempt({ status: 'suspended' })).toBe('FUND_NOT_BUYABLE');
  expect(await attempt({ standardFeeRate: null })).toBe('FUND_NOT_BUYABLE');
  expect(await attempt({ minAmount: '100.01' })).toBe('BELOW_MINIMUM');
  expect(await attempt({ type: 'private' })).toBe('NOT_FOUND');
});

it('holds a daily cap across orders, and frees it on cancelling', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  const capped = await fundWith({ dailyCap: '300' });
  const first = await buy(investor, capped, '200');
  await expect(buy(investor, capped, '100.01')).rejects.toThrow('还可买入 ¥100.00');
  await cancel(investor, first);
  expect(await outcomeOf(buy(investor, capped, '300'))).toBe('accepted');
});

it('returns a cancelled buy to its source once, and only for its owner', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  const [cash, card] = [await buy(investor, fund, '1000'), await buy(investor, fund, '50', byCard)];
  const stranger = await server.newInvestor();
  expect(await outcomeOf(cancel(stranger, cash))).toBe('NOT_FOUND');
  expect(await outcomeOf(reread(stranger, cash))).toBe('NOT_FOUND');
  await Promise.all([cash, cash, card, card].map((order) => cancel(investor, order)));
  expect(await balanceOf(investor)).toBe('1000.00');
  expect(await reread(investor, card)).toMatchObject({
    status: 'cancelled',
    bankStatus: 'credited',
    fee: '0.00',
  });
});

it("fails a declined debit with the bank's reason", async () => {
  const investor = await server.newInvestor({ cardNumber: FAILING_CARDS.declinesDebits });
  expect(await buy(investor, fund, '100', byCard)).toMatchObject({
    status: 'failed',
    reason: '银行扣款失败：银行卡余额不足',
  });
});

it('pays a refund that the bank returns into the cash account', async () => {
  const investor = await server.newInvestor({ cardNumber: FAILING_CARDS.returnsPayouts });
  await cancel(investor, await buy(investor, fund, '100', byCard));
  expect(await balanceOf(investor)).toBe('100.00');
  expect(await noticesOf(server, investor)).toMatchObject([{ title: '款项未能转入银行卡' }]);
});

it('cannot cancel a buy whose debit is unknown until the bank answers', async () => {
  const investor = await server.newInvestor();
  server.bank.mode = 'timeout';
  const order = await buy(investor, fund, '100', byCard);
  expect(order).toMatchObject({ status: 'submitted', bankStatus: 'debiting' });
  expect(await outcomeOf(cancel(investor, order))).toBe('NOT_CANCELLABLE');
  await server.travelTo('2026-03-02 10:01');
  expect(await cancel(investor, order)).toMatchObject({ bankStatus: 'crediting' });
});

it('lists orders by kind, status and fund', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  const other = await fundWith();
  const [kept, dropped] = [await buy(investor, fund, '10'), await buy(investor, other, '20')];
  await cancel(investor, dropped);
  const ids = async (query) => (await investor.get(`/orders?${query}`)).items.map(({ id }) => id);
  expect(await ids('kind=buy&cursor=')).toEqual([dropped.id, kept.id]);
  expect(await ids('status=cancelled')).toEqual([dropped.id]);
  expect(await ids(`fundCode=${fund}`)).toEqual([kept.id]);
  expect(await ids('kind=redeem')).toEqual([]);
});

it("closes at 15:00, and confirms the next morning at the trade date's NAV", async () => {
  const investor = await server.newInvestor({ cash: '10000' });
  server.clock.set(shanghai('2026-03-02 14:59:59'));
  const inTime = await buy(investor, fund, '10000');
  const excluded = await buy(investor, await fundWith({ discountExcluded: true }), '10000', byCard);
  server.clock.set(shanghai('2026-03-02 15:00'));
  const late = await buy(investor, fund, '100', byCard);
  expect(late).toMatchObject({ tradeDate: '2026-03-03', confirmDate: '2026-03-04' });
  expect(await outcomeOf(cancel(investor, inTime))).toBe('NOT_CANCELLABLE');

  await server.travelTo('2026-03-03 06:00');
  expect(await reread(investor, inTime)).toMatchObject({
    status: 'settled',
    fee: '15.00',
    nav: '1.0025',
    units: '9960.10',
  });
  expect(await reread(investor, excluded)).toMatchObject({ fee: '150.00', units: '9825.44' });
  expect(await reread(investor, late)).toMatchObject({ status: 'submitted', reason: null });
  expect(await holdingOf(investor, fund)).toMatchObject({
    units: '9960.10',
    cost: '10000.00',
    sellableUnits: '0.00',
  });
});

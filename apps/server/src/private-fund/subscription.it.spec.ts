import { beforeEach, expect, it } from 'vitest';
import { callBack, qualify, subscribe } from '../../../../dev/sandbox/private-fund';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';
import { daily, holdingOf, redeem, restartAt } from '../../../../test/harness/trading';

const server = await startTestServer();
const { db, clock, travelTo } = server;
const market = testMarket(server);
const staff = await server.staff('compliance');
const navs = daily('2026-02-27', '2026-03-13', '1.25');
const terms = { name: '沉璧价值1号', riskLevel: 'R5', standardFeeRate: '0.01', holdingDays: 180 };
const addPrivateFund = () =>
  market.addFund({ ...terms, type: 'private', discountExcluded: true, navs });
const fund = await addPrivateFund();
const UNTOUCHED = { balance: '1500000.00', frozen: '0.00' };

beforeEach(() => restartAt(server, '2026-03-02 10:00'));

async function newQualified(riskLevel = 'R5') {
  const investor = await server.newInvestor({ cash: '1500000', riskLevel });
  await qualify(investor, staff);
  return investor;
}
const withdraw = (investor, { id }) => investor.post(`/hnw/subscriptions/${id}/withdraw`);
const statusOf = async (investor, { id }) =>
  (await investor.get(`/hnw/subscriptions/${id}`)).status;
const noticesAbout = async (investor, { id }) =>
  (await investor.get('/notifications')).items
    .filter(({ link }) => link === `/private/subscriptions/${id}`)
    .map(({ title }) => title);

it('freezes the cash, and becomes an order only after the cooling-off and a call', async () => {
  const investor = await newQualified();
  const request = await subscribe(investor, fund, '1010000');
  expect(await investor.get('/cash')).toMatchObject({ balance: '490000.00', frozen: '1010000.00' });
  expect(await investor.get('/assets')).toMatchObject({
    total: '1500000.00',
    totalProfit: '0.00',
    underWay: [{ kind: 'subscription', amount: '1010000.00', latestId: request.id }],
  });

  await travelTo('2026-03-03 09:59');
  expect(await outcomeOf(callBack(staff, request, 'confirmed'))).toBe('NOT_CALLABLE');
  await travelTo('2026-03-03 10:00');
  expect((await staff.get('/staff/hnw/subscriptions')).items).toMatchObject([{ id: request.id }]);
  expect((await callBack(staff, request, 'unreachable', '无人接听')).status).toBe('awaitingCall');
  expect((await investor.get('/orders')).items).toEqual([]);

  const twice = [1, 2].map(() => outcomeOf(callBack(staff, request, 'confirmed')));
  expect((await Promise.all(twice)).sort()).toEqual(['NOT_CALLABLE', 'accepted']);
  expect((await staff.get(`/staff/hnw/subscriptions/${request.id}/calls`)).items).toMatchObject([
    { outcome: 'confirmed' },
    { outcome: 'unreachable', note: '无人接听' },
  ]);
  expect((await investor.get('/cash/statement')).items).toMatchObject([
    { kind: 'orderFrozen', amount: '-1010000.00', balanceAfter: '490000.00' },
    { kind: 'subscriptionReleased', amount: '1010000.00', balanceAfter: '1500000.00' },
    { kind: 'subscriptionFrozen', amount: '-1010000.00', memo: '沉璧价值1号' },
    { kind: 'topUp' },
  ]);

  await travelTo('2026-03-05 10:00');
  expect((await investor.get('/orders')).items).toMatchObject([
    { tradeDate: '2026-03-03', fee: '10100.00', units: '799920.00' },
  ]);
  expect((await holdingOf(investor, fund)).units).toBe('799920.00');
  expect(await investor.get('/assets')).toMatchObject({ total: '1489900.00', underWay: [] });
  expect(await outcomeOf(redeem(investor, fund, '1'))).toBe('INSUFFICIENT_UNITS');
  expect(await noticesAbout(investor, request)).toEqual(['私募认购已下单', '请留意回访电话']);
});

it('refuses what could not become an order, and makes one request of a repeated call', async () => {
  const [investor, ordinary] = [await newQualified('R4'), await server.newInvestor()];
  const outcome = (code, amount, more = { riskConfirmed: true }) =>
    outcomeOf(subscribe(investor, code, amount, more));
  expect(await outcomeOf(subscribe(ordinary, fund, '1'))).toBe('NOT_FOUND');
  expect(await outcome(await market.addFund({ navs }), '1000000')).toBe('NOT_PRIVATE');
  expect(await outcome(fund, '999999.99')).toBe('BELOW_MINIMUM');
  expect(await outcome(fund, '1500000.01')).toBe('INSUFFICIENT_BALANCE');
  expect(await outcome(fund, '1000000', {})).toBe('RISK_CONFIRMATION_REQUIRED');
  expect(await outcome(fund, '1000000', { disclosureAccepted: false })).toBe('INVALID_INPUT');
  expect(await investor.get('/cash')).toMatchObject(UNTOUCHED);

  const body = { fundCode: fund, amount: '1000000', disclosureAccepted: true, riskConfirmed: true };
  const send = () => investor.trade('/hnw/subscriptions', body, 'same-key');
  expect(await send()).toEqual(await send());
  expect((await investor.get('/cash')).frozen).toBe('1000000.00');
});

it('is withdrawn by its owner alone, and only during the cooling-off', async () => {
  const [investor, other] = [await newQualified(), await server.newInvestor()];
  const first = await subscribe(investor, fund, '1000000');
  expect(await outcomeOf(withdraw(other, first))).toBe('NOT_FOUND');
  expect(await outcomeOf(statusOf(other, first))).toBe('NOT_FOUND');
  clock.set(shanghai('2026-03-03 09:59'));
  await Promise.all([withdraw(investor, first), withdraw(investor, first)]);
  expect(await investor.get('/cash')).toMatchObject(UNTOUCHED);

  const second = await subscribe(investor, fund, '1000000');
  clock.set(shanghai('2026-03-04 09:59'));
  expect(await outcomeOf(callBack(staff, first, 'confirmed'))).toBe('NOT_CALLABLE');
  expect(await outcomeOf(withdraw(investor, second))).toBe('NOT_WITHDRAWABLE');
  expect((await callBack(staff, second, 'declined')).status).toBe('declined');
  expect(await investor.get('/cash')).toMatchObject(UNTOUCHED);
});

it('lapses seven days after the request, even before the sweep has come by', async () => {
  const investor = await newQualified();
  const request = await subscribe(investor, fund, '1000000');
  await travelTo('2026-03-09 09:59');
  expect(await statusOf(investor, request)).toBe('awaitingCall');
  clock.set(shanghai('2026-03-09 10:00'));
  expect(await outcomeOf(callBack(staff, request, 'confirmed'))).toBe('NOT_CALLABLE');
  await travelTo('2026-03-09 10:00');
  expect(await statusOf(investor, request)).toBe('lapsed');
  expect(await investor.get('/cash')).toMatchObject(UNTOUCHED);
  expect(await noticesAbout(investor, request)).toEqual(['私募认购已失效', '请留意回访电话']);
});

it.each([
  ['暂停申购', "UPDATE funds SET status = 'suspended' WHERE code = $1", 'fundCode'],
  ['账户已冻结', "UPDATE accounts SET status = 'frozen' WHERE user_id = $1", 'userId'],
])('gives the cash back when the order is refused: %s', async (reason, change, key) => {
  const investor = await newQualified();
  const request = await subscribe(investor, await addPrivateFund(), '1000000');
  await db.run(change, [request[key]]);
  clock.set(shanghai('2026-03-03 10:00'));
  expect(await callBack(staff, request, 'confirmed')).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining(reason),
  });
  expect(await investor.get('/cash')).toMatchObject(UNTOUCHED);
  expect(await noticesAbout(investor, request)).toEqual(['私募认购未能下单']);
});

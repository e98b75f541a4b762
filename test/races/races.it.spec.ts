import { Vault } from '@hecang/server/platform/vault';
import { beforeEach, expect, it, vi } from 'vitest';
import { travel } from '../../dev/sandbox/travel';
import { startPlan } from '../harness/plans';
import { startReplica } from '../harness/replica';
import { testMarket } from '../harness/test-market';
import { outcomeOf, shanghai, startTestServer } from '../harness/test-server';
import {
  balanceOf,
  buy,
  cancel,
  convert,
  daily,
  holdingOf,
  redeem,
  reread,
  restartAt,
} from '../harness/trading';

const server = await startTestServer();
const replica = await startReplica(server);
const market = testMarket(server);
const terms = { standardFeeRate: '0', navs: daily('2026-02-27', '2026-03-13', '1') };
const [fund, target] = [await market.addFund(terms), await market.addFund(terms)];

beforeEach(async () => {
  await restartAt(server, '2026-03-02 10:00');
  replica.clock.set(server.clock.now());
});

const travelBoth = (time) =>
  Promise.all([server, replica].map((each) => travel(each, shanghai(time))));

/** Makes the calls at once, through both servers in turn, and counts their outcomes. */
async function race(investor, times, call) {
  const callers = [investor, replica.as(investor)];
  const calls = Array.from({ length: times }, (_, n) => outcomeOf(call(callers[n % 2], n)));
  const counts = {};
  for (const outcome of await Promise.all(calls)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

it('sells no unit twice to redemptions and conversions that come at once', async () => {
  const investor = await server.newInvestor({ cash: '1000' });
  await buy(investor, fund, '1000');
  await travelBoth('2026-03-04 10:00');

  const sell = (caller, n) =>
    n % 3 ? redeem(caller, fund, '300') : convert(caller, fund, '300', target);
  expect(await race(investor, 12, sell)).toEqual({ accepted: 3, INSUFFICIENT_UNITS: 9 });
  await travelBoth('2026-03-05 10:00');
  expect((await holdingOf(investor, fund)).units).toBe('100.00');
});

it('spends no yuan twice on withdrawals, buys and deposits that come at once', async () => {
  const investor = await server.newInvestor({ cash: '4500' });
  const ways = [
    (caller) => caller.trade('/cash/withdraw', { amount: '1000', speed: 'instant' }),
    (caller) => caller.trade('/cash/withdraw', { amount: '1000', speed: 'normal' }),
    (caller) => caller.trade('/terms', { amount: '1000', termDays: 30 }),
    (caller) => buy(caller, fund, '1000'),
  ];
  const outcomes = await race(investor, 16, (caller, n) => ways[n % ways.length](caller));
  expect(outcomes).toEqual({ accepted: 4, INSUFFICIENT_BALANCE: 12 });
  expect(await balanceOf(investor)).toBe('500.00');
});

it('either refunds or fills an order that one server cancels while the other settles it', async () => {
  const investor = await server.newInvestor({ cash: '1200' });
  const orders = await Promise.all(Array.from({ length: 12 }, () => buy(investor, fund, '100')));
  replica.clock.set(shanghai('2026-03-02 14:59:59.999'));
  server.clock.set(shanghai('2026-03-02 15:00'));
  expect(await outcomeOf(cancel(investor, orders[0]))).toBe('NOT_CANCELLABLE');

  const cancelLate = (order) => outcomeOf(cancel(replica.as(investor), order));
  const answers = [await cancelLate(orders[0])];
  const run = server.travelTo('2026-03-03 10:00');
  for (const order of orders.slice(1, -1)) answers.push(await cancelLate(order));
  await run;
  answers.push(await cancelLate(orders.at(-1)));

  const ends = await Promise.all(
    orders.map(async (order) => (await reread(investor, order)).status),
  );
  const endAfter = { accepted: 'cancelled', NOT_CANCELLABLE: 'settled' };
  expect(ends).toEqual(answers.map((answer) => endAfter[answer]));
  expect([ends[0], ends.at(-1)]).toEqual(['cancelled', 'settled']);
  const refunded = 100 * ends.filter((end) => end === 'cancelled').length;
  expect(await balanceOf(investor)).toBe(`${refunded}.00`);
  expect((await holdingOf(investor, fund)).units).toBe(`${1200 - refunded}.00`);
});

it('gives no sixth try to wrong passwords that come through two servers', async () => {
  const investor = await server.newInvestor();
  const guess = (caller, n) =>
    caller.trade('/cash/top-up', { amount: '1', tradePassword: caller.hashed(String(n)) });
  expect(await race(investor, 40, guess)).toEqual({ TRADE_PASSWORD_WRONG: 4, TRADING_LOCKED: 36 });
  expect(await outcomeOf(investor.trade('/cash/top-up', { amount: '1' }))).toBe('TRADING_LOCKED');
});

it('serves others while a flood of one investor’s passwords waits, and refuses the excess', async () => {
  const [flooder, bystander] = [await server.newInvestor(), await server.newInvestor()];
  let release;
  const held = new Promise((resolve) => (release = () => resolve(false)));
  const verify = vi.spyOn(server.app.get(Vault), 'verifyPassword').mockReturnValue(held);
  const flood = Array.from({ length: 101 }, () =>
    outcomeOf(flooder.trade('/cash/top-up', { amount: '1' })),
  );

  const first = await Promise.race(flood);
  const meanwhile = await outcomeOf(bystander.get('/cash'));
  release();
  await Promise.all(flood);
  expect([first, meanwhile, verify.mock.calls.length]).toEqual(['RATE_LIMITED', 'accepted', 5]);
  verify.mockRestore();
});

it('meets no deadlock when everything happens at once, day runs on both servers included', async () => {
  const investors = await Promise.all([1, 2, 3].map(() => server.newInvestor({ cash: '50000' })));
  await Promise.all(
    investors.flatMap((each) => [buy(each, fund, '9000'), startPlan(each, fund, { day: 4 })]),
  );
  await market.distribute(fund, '2026-03-04', { cashPerUnit: '0.01' });
  await travelBoth('2026-03-04 10:00');

  const acts = [
    (caller) => buy(caller, target, '100', { source: 'bank' }),
    (caller) => redeem(caller, fund, '100', 'bank'),
    (caller) => convert(caller, fund, '100', target),
    (caller) => caller.trade('/cash/top-up', { amount: '100' }),
    (caller) => caller.trade('/cash/withdraw', { amount: '100', speed: 'instant' }),
    (caller) => startPlan(caller, target).then(({ id }) => caller.post(`/plans/${id}/end`)),
    (caller) => caller.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' }),
  ];
  const [, ...outcomes] = await Promise.all([
    travelBoth('2026-03-10 10:00'),
    ...investors.map((each) => race(each, 14, (caller, n) => acts[n % acts.length](caller))),
  ]);
  expect(outcomes).toEqual(investors.map(() => ({ accepted: 14 })));
});

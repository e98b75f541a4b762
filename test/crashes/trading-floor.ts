import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import Big from 'big.js';
import { testMarket } from '../harness/test-market';
import { buy, daily } from '../harness/trading';

export const OPENING = { cash: '400000', units: '100000' };
const LAST_DAY = '2026-12-31';

/** `cash` and `units` say which way each moves. The NAV is always 1, and there are no fees. */
const tradesOf = (fundCode, amount) => [
  { path: '/orders', body: { kind: 'buy', fundCode, amount, source: 'cash' }, cash: -1, units: 1 },
  { path: '/orders', body: { kind: 'buy', fundCode, amount, source: 'bank' }, cash: 0, units: 1 },
  {
    path: '/orders',
    body: { kind: 'redeem', fundCode, units: amount, destination: 'cash' },
    cash: 1,
    units: -1,
  },
  { path: '/cash/top-up', body: { amount }, cash: 1, units: 0 },
  {
    path: '/orders',
    body: { kind: 'redeem', fundCode, units: amount, destination: 'bank' },
    cash: 0,
    units: -1,
  },
  { path: '/cash/withdraw', body: { amount, speed: 'instant' }, cash: -1, units: 0 },
  { path: '/cash/withdraw', body: { amount, speed: 'normal' }, cash: -1, units: 0 },
];

async function newTrader(server, fund) {
  const investor = await server.newInvestor({ cash: OPENING.cash });
  await buy(investor, fund, OPENING.units, { source: 'bank' });
  return Object.assign(investor, { proof: await investor.trade('/security/device-secret') });
}

/** Answers with the status, or `lost`. An accepted trade keeps the id that it was given. */
export async function send(trade, { url }) {
  const { investor, path, body, key } = trade;
  try {
    const reply = await fetch(url + path, {
      method: 'POST',
      headers: {
        ...investor.headers,
        'content-type': 'application/json',
        [IDEMPOTENCY_HEADER]: key,
      },
      body: JSON.stringify({ ...body, ...investor.proof }),
    });
    trade.id = (await reply.json()).id;
    return reply.status;
  } catch {
    return 'lost';
  }
}

/** Investors with cash and units, and a record of every trade that they have asked for. */
export async function openTradingFloor(server) {
  const market = testMarket(server);
  const cashFund = await market.addFund({ code: '000198', type: 'money', riskLevel: 'R1' });
  await market.publishIncomes(cashFund, daily('2026-02-20', LAST_DAY, '0.5'));
  const fund = await market.addFund({
    standardFeeRate: '0',
    redemptionLadder: JSON.stringify([{ fromDays: 0, rate: '0' }]),
    navs: daily('2026-02-27', LAST_DAY, '1'),
  });
  const investors = await Promise.all(Array.from({ length: 12 }, () => newTrader(server, fund)));
  await server.travelTo('2026-03-16 10:00');

  const trades = [];
  function newTrade() {
    // No two have the same amount, so one cannot pass for another.
    const amount = Big(1_000 + trades.length)
      .div(100)
      .toFixed(2);
    const kinds = tradesOf(fund, amount);
    const investor = investors[trades.length % investors.length];
    trades.push({ ...kinds[trades.length % kinds.length], amount, investor, key: randomUUID() });
    return trades.at(-1);
  }
  return { fund, investors, trades, newTrades: (length) => Array.from({ length }, newTrade) };
}

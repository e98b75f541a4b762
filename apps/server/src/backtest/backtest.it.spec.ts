import { expect, it } from 'vitest';
import { startPlan } from '../../../../test/harness/plans';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { daily, holdingOf } from '../../../../test/harness/trading';

const server = await startTestServer();
const { guest, newInvestor, travelTo } = server;
const market = testMarket(server);

async function backtest(code, terms = {}) {
  const query = { amount: '1000', frequency: 'monthly', day: '10', months: '2', ...terms };
  return (await guest.get(`/funds/${code}/backtest?${new URLSearchParams(query)}`)).result;
}

it('replays a plan with its fees and a dividend, beside a lump sum', async () => {
  // 01-10 is a Saturday, whose NAV prices nothing.
  const code = await market.addFund({
    navs: {
      '2025-12-01': '3',
      '2026-01-10': '3',
      '2026-01-12': '2',
      '2026-02-10': '1',
      '2026-02-27': '1.5',
    },
  });
  await market.distribute(code, '2026-02-10', { cashPerUnit: '0.2' });
  expect(await backtest(code)).toMatchObject({
    from: '2026-01-12',
    shortened: false,
    runCount: 2,
    invested: '2000.00',
    plan: {
      units: '1497.75',
      subscriptionFees: '3.00',
      dividends: '99.85',
      profit: '346.48',
      totalReturn: '0.17324',
      redemptionFee: '18.72',
      yearlyReturn: null,
    },
    lumpSum: { units: '998.50', dividends: '199.70', profit: '-302.55' },
  });
  expect((await backtest(code, { dividendMode: 'reinvest' })).plan).toMatchObject({
    units: '1597.60',
    profit: '396.40',
  });
});

it('has no result before a first run, and refuses what it cannot price or show', async () => {
  const navs = { '2026-02-26': '1', '2026-02-27': '1' };
  const young = await market.addFund({ navs });
  expect(await backtest(young)).toBeNull();
  expect(await backtest(young, { frequency: 'daily' })).toMatchObject({ shortened: true });
  await expect(backtest(young, { months: '121' })).rejects.toThrow('1 至 120 个月');
  const unpriced = await market.addFund({ navs, standardFeeRate: null });
  expect(await outcomeOf(backtest(unpriced))).toBe('NO_BACKTEST');
  const hidden = await market.addFund({ navs, type: 'private' });
  expect(await outcomeOf(backtest(hidden))).toBe('NOT_FOUND');
  expect(await outcomeOf(guest.get(`/funds/${hidden}/holding-odds`))).toBe('NOT_FOUND');
});

it('counts the holding periods that made a profit after fees, dividends included', async () => {
  const code = await market.addFund({ navs: daily('2025-01-01', '2025-05-19', '1') });
  await market.distribute(code, '2025-01-11', { cashPerUnit: '0.1' });
  expect((await guest.get(`/funds/${code}/holding-odds`)).items).toMatchObject([
    { months: 3, periods: 50, profitShare: '0.2', worstReturn: '-0.0064925' },
    ...[6, 12, 36].map((months) => ({ months, periods: 0, profitShare: null })),
  ]);
});

it('gives a money fund the units that a real plan ends with', async () => {
  const code = await market.addFund({ type: 'money', standardFeeRate: '0' });
  await market.publishIncomes(code, daily('2026-03-01', '2026-04-02', '0.8765'));
  const investor = await newInvestor();
  const terms = { amount: '90000', frequency: 'weekly', day: 5 };
  await startPlan(investor, code, { ...terms, source: 'bank' });
  await travelTo('2026-04-03 10:00');
  const { units, totalProfit: profit } = await holdingOf(investor, code);
  expect(await backtest(code, { ...terms, months: 1 })).toMatchObject({
    runCount: 4,
    plan: { units, profit },
  });
});
